import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
