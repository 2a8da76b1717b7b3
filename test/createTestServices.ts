import { createFakeBilling } from '../dev/billing/fakeBilling';
import { createMemoryFileStore } from '../dev/memoryFileStore';

export { createFakeBilling };

/** Services in memory. `fetch` is the fake server's. */
export function createTestServices(fetch, overrides = {}) {
  let token = null;
  let isConnected = true;
  const connectionListeners = new Set();
  const fetchWhileConnected = (input, init) =>
    isConnected ? fetch(input, init) : Promise.reject(new TypeError('Network request failed'));

  return {
    serverUrl: 'http://server.test',
    fetch: fetchWhileConnected,
    tokenStore: {
      getToken: async () => token,
      setToken: async (value) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    fileStore: createMemoryFileStore({
      files: new Map(),
      fetch: fetchWhileConnected,
      createUri: (path) => `file:///documents/${path}`,
    }),
    network: {
      watchConnection(listener) {
        listener(isConnected);
        connectionListeners.add(listener);
        return () => connectionListeners.delete(listener);
      },
      setConnected(value) {
        isConnected = value;
        connectionListeners.forEach((listener) => listener(value));
      },
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'cancelled' })),
      getPendingResult: jest.fn(async () => ({ status: 'cancelled' })),
    },
    photoEditor: {
      measurePhoto: jest.fn(async () => ({ width: 4000, height: 3000 })),
      renderJpeg: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff])),
    },
    printer: {
      printDocument: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      readFontBase64: async () => btoa('font'),
    },
    billing: createFakeBilling(async () => 'success'),
    links: { openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
    clearCaches: jest.fn(async () => {}),
    ...overrides,
  };
}
