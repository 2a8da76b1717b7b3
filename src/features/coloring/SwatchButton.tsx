import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { colors, useLayout } from '@/core/ui/theme';

import { isLightColor, type Swatch } from './palette';

interface SwatchButtonProps {
  swatch: Swatch;
  isSelected: boolean;
  onPress: () => void;
}

export function SwatchButton({ swatch, isSelected, onPress }: SwatchButtonProps) {
  const { isTablet } = useLayout();
  const checkColor = isLightColor(swatch.color) ? colors.ink : colors.white;
  const ringClasses = isSelected ? 'border-primary bg-white p-0.5' : 'border-transparent p-px';
  return (
    <Pressable
      role="radio"
      aria-label={swatch.name}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className={`rounded-full border-card active:opacity-70 ${isTablet ? 'size-14' : 'size-12'} ${ringClasses}`}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border border-b-card border-black/15"
        style={{ backgroundColor: swatch.color }}
      >
        <View className="absolute left-[17%] top-[17%] h-[15%] w-[28%] -rotate-45 rounded-full bg-white/40" />
        {isSelected && <Check size={20} strokeWidth={3.5} color={checkColor} />}
      </View>
    </Pressable>
  );
}
