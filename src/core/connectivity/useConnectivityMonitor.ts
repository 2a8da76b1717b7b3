import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApi } from '../api/useApi';
import { useServices } from '../services/services';
import { useConnectivityStore } from './connectivityStore';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/** Tracks the device's connection and the app's focus, and polls a server that stopped answering. */
export function useConnectivityMonitor(): void {
  const { network } = useServices();
  const api = useApi();
  const shouldPoll = useConnectivityStore(
    (state) => state.isDeviceConnected && !state.isServerReachable,
  );

  useEffect(
    () =>
      network.watchConnection((isDeviceConnected) =>
        useConnectivityStore.setState({ isDeviceConnected }),
      ),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!shouldPoll) return;
    // The client records the outcome of every request in the connectivity store.
    const checkHealth = () => void api.GET('/health').catch(() => {});
    checkHealth();
    const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, shouldPoll]);
}
