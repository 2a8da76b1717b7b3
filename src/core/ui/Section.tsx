import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
}

export function Section({ title, description, children }: SectionProps) {
  return (
    <View className="gap-2.5">
      <View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
