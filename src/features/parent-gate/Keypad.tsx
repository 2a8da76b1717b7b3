import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';

import { Grid } from '@/core/ui/Grid';
import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';

interface KeyProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
  className?: string;
}

function Key({ label, onPress, className = 'border-divider bg-white', children }: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-[52px] grow items-center justify-center rounded-tool border-control border-b-4 active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function Keypad({ onDigit, onDelete, onSubmit }: KeypadProps) {
  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
      <Text variant="title">{digit}</Text>
    </Key>
  );
  return (
    <Grid columnCount={3} gap={8}>
      {[...'123456789'].map(renderDigit)}
      <Key label="Delete digit" onPress={onDelete} className="border-divider bg-rail">
        <Delete size={24} color={colors.label} />
      </Key>
      {renderDigit('0')}
      <Key label="Check answer" onPress={onSubmit} className="border-primary-edge bg-primary">
        <Check size={24} strokeWidth={3} color={colors.white} />
      </Key>
    </Grid>
  );
}
