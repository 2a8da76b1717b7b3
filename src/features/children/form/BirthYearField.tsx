import { Pressable, View } from 'react-native';

import { Grid } from '@/core/ui/Grid';
import { Section } from '@/core/ui/Section';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';

const AGES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface BirthYearFieldProps {
  value: number | undefined;
  /** Stays selectable when the child has outgrown the range. */
  savedValue: number | undefined;
  error: string | undefined;
  onChange: (birthYear: number) => void;
}

export function BirthYearField({ value, savedValue, error, onChange }: BirthYearFieldProps) {
  const { isTablet, hasLargeText } = useLayout();
  // The server counts ages by the UTC year.
  const currentYear = new Date().getUTCFullYear();
  const birthYears = new Set(AGES.map((age) => currentYear - age));
  if (savedValue !== undefined) birthYears.add(savedValue);

  return (
    <Section
      title="Birth year"
      description="Pages and stories are matched to the age your child turns this year."
    >
      <View role="radiogroup" aria-label="Birth year">
        <Grid columnCount={isTablet ? 6 : hasLargeText ? 3 : 4} gap={8}>
          {[...birthYears].map((birthYear) => {
            const isSelected = birthYear === value;
            return (
              <Pressable
                key={birthYear}
                role="radio"
                aria-label={`${birthYear}, age ${currentYear - birthYear}`}
                aria-checked={isSelected}
                onPress={() => onChange(birthYear)}
                className={`min-h-14 items-center justify-center rounded-tool border-control active:opacity-75 ${isSelected ? 'border-primary bg-primary' : 'border-divider bg-white'}`}
              >
                <Text variant="heading" color={isSelected ? 'white' : 'ink'}>
                  {birthYear}
                </Text>
                <Text variant="caption" color={isSelected ? 'white' : 'muted'} className="-mt-1">
                  age {currentYear - birthYear}
                </Text>
              </Pressable>
            );
          })}
        </Grid>
      </View>
      {error && (
        <Text variant="strong" color="error" role="alert">
          {error}
        </Text>
      )}
    </Section>
  );
}
