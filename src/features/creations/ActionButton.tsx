import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';

interface ActionButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** An icon above its label, for a row of equally wide actions on creations. */
export function ActionButton({
  label,
  icon: Icon,
  onPress,
  isLoading = false,
  isDisabled = false,
}: ActionButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-tool active:bg-rail ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.label} style={{ height: 22 }} />
      ) : (
        <Icon size={22} strokeWidth={2.25} color={colors.label} />
      )}
      <Text
        variant="label"
        color="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
