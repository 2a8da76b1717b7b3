import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useLayout } from './theme';

/** Cards that scroll sideways, to the edges of the surrounding Panel. A label makes them a choice. */
export function OptionRow({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel?: string }>) {
  const { panelPadding } = useLayout();
  return (
    <ScrollView
      horizontal
      role={accessibilityLabel ? 'radiogroup' : undefined}
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -panelPadding }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: panelPadding }}
    >
      {children}
    </ScrollView>
  );
}
