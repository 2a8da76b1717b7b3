import { Pressable, View } from 'react-native';

import { Text } from '@/core/ui/Text';

import { DrawingPicture } from './DrawingPicture';
import type { Operation } from './operations';
import type { DrawablePage } from './pageDocument';

interface DrawingChoiceProps {
  label: string;
  page: DrawablePage;
  operations: readonly Operation[];
  onPress: () => void;
}

/** One version of a page, as a button in a row of them. */
export function DrawingChoice({ label, page, operations, onPress }: DrawingChoiceProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 gap-1.5 rounded-card border-card border-b-[5px] border-divider bg-white p-2 active:border-selected-border active:bg-selected-fill"
    >
      <View style={{ aspectRatio: page.width / page.height }}>
        <DrawingPicture page={page} operations={operations} />
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
