import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Text } from './Text';
import { colors, useLayout } from './theme';

export interface Fact {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function FactList({ facts }: { facts: Fact[] }) {
  const { isTablet } = useLayout();
  return (
    <View className={isTablet ? 'w-full max-w-[520px] gap-5 self-center' : 'gap-3'}>
      {facts.map(({ icon: Icon, title, text }) => (
        <View key={title} accessible className="flex-row gap-3">
          <View className="size-10 items-center justify-center rounded-tool bg-teal-tint">
            <Icon size={20} strokeWidth={2.5} color={colors.success} />
          </View>
          <View className="flex-1">
            <Text variant={isTablet ? 'heading' : 'label'}>{title}</Text>
            <Text variant={isTablet ? 'small' : 'caption'} color="label">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
