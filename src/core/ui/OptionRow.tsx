import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** Cards that scroll sideways, to the edges of the surrounding Panel. A label makes them a choice. */
export function OptionRow({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel?: string }>) {
  return (
    <ScrollView
      horizontal
      role={accessibilityLabel ? 'radiogroup' : undefined}
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-3 grow-0"
      contentContainerClassName="gap-2 px-3"
    >
      {children}
    </ScrollView>
  );
}
