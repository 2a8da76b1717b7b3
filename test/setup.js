const { configure } = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = require('node:crypto');
  return { randomUUID, getRandomValues: (array) => webcrypto.getRandomValues(array) };
});

const { FormData, Headers, Request, Response } = globalThis.nodeHttp;
Object.assign(globalThis, { FormData, Headers, Request, Response });

configure({ asyncUtilTimeout: 10_000 });
