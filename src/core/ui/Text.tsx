import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from './theme';

const VARIANT_CLASSES = {
  display: 'font-heading text-display',
  title: 'font-heading text-title',
  heading: 'font-heading text-body',
  label: 'font-heading text-small',
  body: 'font-body text-body',
  small: 'font-body text-small',
  strong: 'font-strong text-small',
  caption: 'font-body text-caption',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({ variant = 'small', color = 'ink', className, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${className ?? ''}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
