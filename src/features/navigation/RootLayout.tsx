import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityMonitor } from '@/core/connectivity/useConnectivityMonitor';
import { createQueryClient } from '@/core/query/createQueryClient';
import { useServices } from '@/core/services/services';
import { restoreSession, useSessionStore } from '@/core/session/sessionStore';
import { restoreStoredValues } from '@/core/storage/storedValues';
import { fontAssets } from '@/core/ui/fonts';
import { ToastHost } from '@/core/ui/toast';
import { DeletedAccountCleanup } from '@/features/account/DeletedAccountCleanup';
import { restoreGateState } from '@/features/parent-gate/gateStore';

import { stackScreenOptions } from './stackScreenOptions';

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and the stored state have loaded, or failed to. */
function useIsStartupComplete(): boolean {
  const { tokenStore } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(tokenStore),
      restoreStoredValues(),
      restoreGateState(),
    ]).then(() => setIsStateRestored(true));
  }, [tokenStore]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}

export function RootLayout() {
  const isStartupComplete = useIsStartupComplete();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [signedOutQueryClient] = useState(createQueryClient);
  useConnectivityMonitor();

  useEffect(() => {
    if (isStartupComplete) SplashScreen.hide();
  }, [isStartupComplete]);

  if (!isStartupComplete) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={signedOutQueryClient}>
          <StatusBar style="dark" />
          <Stack screenOptions={{ ...stackScreenOptions, animation: 'fade' }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)/sign-in" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
          <DeletedAccountCleanup />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
