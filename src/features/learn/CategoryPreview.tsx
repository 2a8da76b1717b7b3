import { useState } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/core/ui/ServerImage';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import type { Child } from '@/features/children/queries';

import { CATEGORIES, type Category } from './categories';

const PAGE_ASPECT_RATIO = 1000 / 1400;

/** An example page, and what the category holds at the child's age. */
export function CategoryPreview({ category, child }: { category: Category; child: Child }) {
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const [isPictureMissing, setIsPictureMissing] = useState(false);
  const width = isTablet ? 210 : isCompact ? 92 : 116;
  return (
    <View className={`items-center gap-4 ${hasLargeText ? '' : 'flex-row'}`}>
      {!isPictureMissing && (
        <View className="-rotate-2 rounded-lg border-control border-divider bg-white p-1.5">
          <ServerImage
            path={`/learn-categories/${category}/picture?detailLevel=${child.defaultDetailLevel}`}
            alt="An example page"
            style={{ width, height: width / PAGE_ASPECT_RATIO }}
            onError={() => setIsPictureMissing(true)}
          />
        </View>
      )}
      <View className={`gap-1 ${hasLargeText ? 'self-stretch' : 'flex-1'}`}>
        <Text variant={isTablet ? 'title' : 'heading'}>Made for age {child.age}</Text>
        <Text variant={isTablet ? 'body' : 'small'} color="label">
          {CATEGORIES[category].descriptions[child.defaultDetailLevel]}
        </Text>
        <Text variant="caption" color="muted">
          Every page is different.
        </Text>
      </View>
    </View>
  );
}
