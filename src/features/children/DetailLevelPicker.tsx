import { View } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { Artwork } from '@/core/ui/Artwork';
import type { ArtworkName } from '@/core/ui/artworkSources';
import { Grid } from '@/core/ui/Grid';
import { OptionCard } from '@/core/ui/OptionCard';
import { useLayout } from '@/core/ui/theme';

type DetailLevel = Schemas['DetailLevel'];

const OPTIONS: { level: DetailLevel; label: string; ages: string; artwork: ArtworkName }[] = [
  { level: 'simple', label: 'Simple', ages: 'Ages 2–4', artwork: 'levelSimple' },
  { level: 'medium', label: 'Medium', ages: 'Ages 5–7', artwork: 'levelMedium' },
  { level: 'detailed', label: 'Detailed', ages: 'Ages 8+', artwork: 'levelDetailed' },
];

interface DetailLevelPickerProps {
  value: DetailLevel;
  onChange: (level: DetailLevel) => void;
}

export function DetailLevelPicker({ value, onChange }: DetailLevelPickerProps) {
  const { hasLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label="Detail level">
      <Grid columnCount={hasLargeText ? 1 : 3} gap={8}>
        {OPTIONS.map(({ level, label, ages, artwork }) => (
          <OptionCard
            key={level}
            label={label}
            description={ages}
            isSelected={level === value}
            onPress={() => onChange(level)}
            className="grow"
          >
            <Artwork name={artwork} width={44} height={44} />
          </OptionCard>
        ))}
      </Grid>
    </View>
  );
}
