import { deviceNetwork } from '@/core/services/device/deviceNetwork';
import { devicePhotoEditor } from '@/core/services/device/devicePhotoEditor';
import { devicePhotoPicker } from '@/core/services/device/devicePhotoPicker';
import type { Services } from '@/core/services/services';

import { createBrowserFileStore } from './browserFileStore';
import { browserPrinter } from './browserPrinter';

const TOKEN_KEY = 'devSessionToken';

/** Stand-ins for the device modules that have no browser implementation. */
export async function createBrowserServices(serverUrl: string): Promise<Omit<Services, 'billing'>> {
  return {
    serverUrl,
    fetch: (input, init) => fetch(input, init),
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    fileStore: await createBrowserFileStore(),
    network: deviceNetwork,
    photoPicker: {
      ...devicePhotoPicker,
      // Set localStorage.devIsCameraDenied to see the permission state.
      pickPhoto: async (origin) =>
        origin === 'camera' && localStorage.getItem('devIsCameraDenied')
          ? { status: 'denied' }
          : devicePhotoPicker.pickPhoto(origin),
      getPendingResult: async () => ({ status: 'cancelled' }),
    },
    photoEditor: devicePhotoEditor,
    printer: browserPrinter,
    clearCaches: async () => {},
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openAppSettings: async () => window.alert('A phone opens the app’s system settings here.'),
    },
  };
}
