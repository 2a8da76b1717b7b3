import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { colors } from './theme';

interface SwitchFieldProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labeled switch whose whole row is the touch target. */
export function SwitchField({ label, description, value, onChange }: SwitchFieldProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-75"
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-primary' : 'items-start bg-input-border'}`}
      >
        <View className="size-6 items-center justify-center rounded-full bg-white">
          {value && <Check size={14} strokeWidth={4} color={colors.primary} />}
        </View>
      </View>
    </Pressable>
  );
}
