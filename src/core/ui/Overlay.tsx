import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Dialogs render here rather than in a native Modal, because iOS refuses to present a modal, the
// share sheet or the photo picker while another modal is still closing.
const useOverlays = create<Map<string, ReactNode>>(() => new Map());

/** Renders `children` in the nearest OverlayHost, above every screen. */
export function Overlay({ children }: PropsWithChildren) {
  const id = useId();
  useLayoutEffect(() => {
    useOverlays.setState((overlays) => new Map(overlays).set(id, children), true);
  }, [id, children]);
  useLayoutEffect(
    () => () => {
      useOverlays.setState(
        (overlays) => new Map([...overlays].filter(([key]) => key !== id)),
        true,
      );
    },
    [id],
  );
  return null;
}

/** Hides everything but the topmost overlay from screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = [...useOverlays()];
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={index < overlays.length - 1}>
          {content}
        </View>
      ))}
    </>
  );
}
