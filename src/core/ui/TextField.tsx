import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '../text';
import { Text } from './Text';
import { colors } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shows a counter. Longer text is kept, so that the error can explain the limit. */
  characterLimit?: number;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  characterLimit,
  hint,
  error,
  icon: Icon = Pencil,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const restingBorder = isFocused ? 'border-selected-border' : 'border-input-border';

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="heading" className="shrink">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'muted'}
            className="shrink-0"
          >
            {characterCount} / {characterLimit}
          </Text>
        )}
      </View>
      <View
        className={`flex-row items-start rounded-card border-control bg-white pl-2.5 ${error ? 'border-error' : restingBorder}`}
      >
        <View className="mt-2.5 size-8 items-center justify-center rounded-full bg-pink-tint">
          <Icon size={16} strokeWidth={2.5} color={colors.accent} />
        </View>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.pink}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-2.5 py-3 font-body text-[17px] text-ink ${inputProps.multiline ? 'min-h-[120px]' : 'min-h-[52px]'}`}
          style={{ outlineWidth: 0, outlineStyle: 'solid' }}
          {...inputProps}
        />
      </View>
      {error ? (
        <Text variant="strong" color="error" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
