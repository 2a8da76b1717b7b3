import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/core/services/device/createDeviceServices';

import { createFakeBilling } from './billing/fakeBilling';
import { askStoreOutcome, FakeStoreSheet } from './billing/FakeStoreSheet';
import { createBrowserServices } from './browser/createBrowserServices';

const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '4000';

/** A phone cannot reach localhost, so the server's host is the one that serves the bundle. */
function getServerUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem('devServerUrl') ?? `http://${location.hostname}:${SERVER_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${SERVER_PORT}`;
}

export async function createDevApp() {
  const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
  const billing = createFakeBilling(askStoreOutcome);
  const services = { ...(await createServices(getServerUrl())), billing };

  return function DevApp() {
    return (
      <>
        <App services={services} />
        <FakeStoreSheet billing={billing} />
      </>
    );
  };
}
