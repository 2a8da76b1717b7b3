import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface TabsProps<Label extends string> {
  labels: readonly Label[];
  value: Label;
  onChange: (label: Label) => void;
}

export function Tabs<Label extends string>({ labels, value, onChange }: TabsProps<Label>) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-rail">
      {labels.map((label) => (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={label === value}
          onPress={() => onChange(label)}
          className={`min-h-12 grow items-center justify-center rounded-full border-control px-2 active:opacity-75 ${label === value ? 'border-selected-border bg-white' : 'border-transparent'}`}
        >
          <Text
            variant="label"
            color={label === value ? 'accent' : 'label'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
