import Dices from 'lucide-react-native/icons/dices';
import { Pressable, View } from 'react-native';

import { Chip } from '@/core/ui/Chip';
import { Grid } from '@/core/ui/Grid';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';

interface ValuePickerProps<Value> {
  title: string;
  values: readonly Value[];
  maxPhoneColumnCount: number;
  /** Undefined leaves the choice to the server. */
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

/** A keypad of letters or numbers, with "Surprise me" as the default. */
export function ValuePicker<Value extends string | number>({
  title,
  values,
  selectedValue,
  onSelect,
  maxPhoneColumnCount,
}: ValuePickerProps<Value>) {
  const { isTablet, width } = useLayout();
  const columnCount = isTablet ? 10 : width >= 380 ? maxPhoneColumnCount : 5;
  return (
    <View role="radiogroup" aria-label={title} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Chip
          label="Surprise me"
          icon={Dices}
          isSelected={selectedValue === undefined}
          onPress={() => onSelect(undefined)}
        />
      </View>
      <Grid columnCount={columnCount} gap={4}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          const stateClasses = isSelected
            ? 'border-primary-edge bg-primary'
            : 'border-divider bg-white';
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={String(value)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              className={`min-h-12 items-center justify-center rounded-tool border-control border-b-4 active:opacity-75 ${stateClasses}`}
            >
              <Text
                variant="title"
                color={isSelected ? 'white' : 'ink'}
                maxFontSizeMultiplier={1.4}
              >
                {value}
              </Text>
            </Pressable>
          );
        })}
      </Grid>
    </View>
  );
}
