import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { OptionCard } from '@/core/ui/OptionCard';
import { ServerImage } from '@/core/ui/ServerImage';
import { colors } from '@/core/ui/theme';

interface PictureOptionProps {
  label: string;
  /** An icon, or the API path of a picture. */
  picture: LucideIcon | string;
  isSelected: boolean;
  onPress: () => void;
}

const PICTURE_STYLE = { width: 68, height: 60, borderRadius: 12 };

export function PictureOption({ picture: Picture, ...cardProps }: PictureOptionProps) {
  return (
    <OptionCard {...cardProps} className="px-2">
      {typeof Picture === 'string' ? (
        <ServerImage path={Picture} contentFit="cover" style={PICTURE_STYLE} />
      ) : (
        <View className="items-center justify-center bg-orange-tint" style={PICTURE_STYLE}>
          <Picture size={32} color={colors.label} />
        </View>
      )}
    </OptionCard>
  );
}
