import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { Grid } from '@/core/ui/Grid';
import { OptionCard } from '@/core/ui/OptionCard';
import { Panel } from '@/core/ui/Panel';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Section } from '@/core/ui/Section';
import { ServerImage } from '@/core/ui/ServerImage';
import { TextField } from '@/core/ui/TextField';
import { useLayout } from '@/core/ui/theme';

import { useThemes, type Theme } from '../queries';
import { isStoryPictureName, StoryPicture } from '../StoryPicture';
import { partitionThemesByAge, searchThemes } from './searchThemes';

interface ThemeSelection {
  selectedThemeId: string | undefined;
  onSelect: (themeId: string) => void;
}

function ThemeGrid({
  title,
  themes,
  selectedThemeId,
  onSelect,
}: ThemeSelection & { title: string; themes: Theme[] }) {
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const columnCount = (isTablet ? 5 : isCompact ? 2 : 3) - (hasLargeText ? 1 : 0);
  const size = isTablet ? 84 : 68;
  if (themes.length === 0) return null;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <Grid columnCount={columnCount} gap={8}>
          {themes.map(({ id, title: label, propId }, index) => (
            <OptionCard
              key={id}
              label={label}
              isSelected={id === selectedThemeId}
              onPress={() => onSelect(id)}
              className="grow"
            >
              {isStoryPictureName(propId) ? (
                <StoryPicture name={propId} size={size} tintIndex={index} />
              ) : (
                // A theme that is newer than this version of the app.
                <ServerImage path={`/themes/${id}/picture`} style={{ width: size, height: size }} />
              )}
            </OptionCard>
          ))}
        </Grid>
      </View>
    </Section>
  );
}

interface ThemePickerProps extends ThemeSelection {
  age: number;
  /** Receives the search that found nothing. */
  onWriteOwn: (query: string) => void;
}

export function ThemePicker({ age, onWriteOwn, ...selection }: ThemePickerProps) {
  const themesQuery = useThemes();
  const [query, setQuery] = useState('');
  if (!themesQuery.data) {
    return <QueryFallback query={themesQuery} loadingMessage="Fetching the themes…" />;
  }
  const matchingThemes = searchThemes(themesQuery.data, query);
  const { suitedThemes, otherThemes } = partitionThemesByAge(matchingThemes, age);

  return (
    <Panel>
      <TextField
        label="Search themes"
        placeholder="Pirates, space…"
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <ThemeGrid title={`Just right for age ${age}`} themes={suitedThemes} {...selection} />
      <ThemeGrid title="More themes" themes={otherThemes} {...selection} />
      {matchingThemes.length === 0 && (
        <EmptyState
          artwork="emptyPages"
          title="No theme like that yet"
          message="We can still write about it. Tell us your idea in your own words."
        >
          <Button
            label="Write this idea"
            variant="secondary"
            icon={PencilLine}
            onPress={() => onWriteOwn(query.trim())}
          />
        </EmptyState>
      )}
    </Panel>
  );
}
