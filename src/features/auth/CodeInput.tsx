import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/core/ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

/** One text field under six boxes, so that pasting and the system's code suggestion work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  function getBorderClass(index: number) {
    if (hasError) return 'border-error';
    return index === value.length ? 'border-primary' : 'border-input-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row justify-center gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[60px] max-w-14 flex-1 items-center justify-center rounded-tool border-control bg-white ${getBorderClass(index)}`}
          >
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        // iOS delivers no touches to a view whose opacity is under 0.01.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
      />
    </View>
  );
}
