import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** At the top of the screen, so that it never covers the main button. */
export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + 10, pointerEvents: 'none' }}
    >
      <View role="status" className="max-w-[440px] rounded-card bg-toast px-5 py-3">
        <Text variant="strong" color="white" className="text-center">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
