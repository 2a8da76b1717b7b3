import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from './Artwork';
import type { ArtworkName } from './artworkSources';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Text } from './Text';
import { MOTION_DURATION_MS, useLayout } from './theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  artwork?: ArtworkName;
  onClose: () => void;
}

function VisibleDialog({ title, message, artwork, onClose, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const { gutter, isCompact } = useLayout();
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => Keyboard.dismiss(), []);
  // Android calls the newest listener first. Subscribing only once keeps that the topmost dialog's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Overlay>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={{ flex: 1 }}>
        <View className="absolute inset-0 bg-scrim/55" />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              paddingHorizontal: gutter,
              paddingTop: insets.top + 12,
              paddingBottom: insets.bottom + 12,
            }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <Panel role="dialog" aria-label={title} className="w-full max-w-[440px] self-center">
              {artwork && <Artwork name={artwork} height={isCompact ? 84 : 120} />}
              <View className={artwork ? 'gap-1' : 'gap-2'}>
                <View className={artwork ? '' : 'min-h-10 justify-center px-12'}>
                  <Text variant="title" role="heading" className="text-center">
                    {title}
                  </Text>
                </View>
                {message !== undefined && (
                  <Text color="label" className="text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
              <View className="absolute right-2 top-2">
                <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
              </View>
            </Panel>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

/** Open for as long as it is rendered, except while another screen covers the one that renders it. */
export function Dialog(props: DialogProps) {
  return useIsFocused() ? <VisibleDialog {...props} /> : null;
}
