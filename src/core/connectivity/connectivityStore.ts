import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

interface ConnectivityState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

const selectIsOnline = (state: ConnectivityState) =>
  state.isDeviceConnected && state.isServerReachable;

useConnectivityStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}
