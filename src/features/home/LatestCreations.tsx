import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';

import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { OptionRow } from '@/core/ui/OptionRow';
import { Panel } from '@/core/ui/Panel';
import { Section } from '@/core/ui/Section';
import { useLayout } from '@/core/ui/theme';
import type { Child } from '@/features/children/queries';
import { CreationCard } from '@/features/creations/CreationCard';
import { useLatestCreations } from '@/features/creations/queries';

const LATEST_CREATION_COUNT = 8;

export function LatestCreations({ child }: { child: Child }) {
  const { creations, isLoading } = useLatestCreations(child.id, LATEST_CREATION_COUNT);
  const { hasLargeText } = useLayout();
  if (isLoading) return null;
  return (
    <Panel>
      {creations.length === 0 ? (
        <EmptyState
          artwork="emptyPages"
          title="Make your first page"
          message={`Whatever you make for ${child.name} will wait here, to color or print again.`}
        >
          <Button
            label="Start with a photo"
            icon={Camera}
            variant="secondary"
            onPress={() => router.navigate('/photo-page')}
          />
        </EmptyState>
      ) : (
        <Section title="Latest creations">
          <OptionRow>
            {creations.map((creation) => (
              <View key={creation.id} className={hasLargeText ? 'w-[220px]' : 'w-[136px]'}>
                <CreationCard creation={creation} />
              </View>
            ))}
          </OptionRow>
        </Section>
      )}
    </Panel>
  );
}
