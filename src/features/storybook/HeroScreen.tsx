import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/core/ui/Button';
import { Grid } from '@/core/ui/Grid';
import { ListItem } from '@/core/ui/ListItem';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { OptionCard } from '@/core/ui/OptionCard';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Section } from '@/core/ui/Section';
import { ServerImage } from '@/core/ui/ServerImage';
import { StepProgress } from '@/core/ui/StepProgress';
import { useLayout } from '@/core/ui/theme';
import { Avatar } from '@/features/children/Avatar';
import { getPortraitPath } from '@/features/children/portraitPath';
import type { Child } from '@/features/children/queries';
import { WithSelectedChild } from '@/features/children/WithSelectedChild';

import { STEP_COUNT, STEPS } from './steps';
import { StoryPicture } from './StoryPicture';
import { CHILD_HERO_REF, useStoryDraft } from './useStoryDraft';

const TITLE = 'Storybook';
const CHARACTER_KINDS = {
  pet: { label: 'Pet', picture: 'paw-prints' },
  toy: { label: 'Toy', picture: 'teddy-bear' },
  drawing: { label: 'Drawing', picture: 'crayon' },
  person: { label: 'Person', picture: 'red-heart' },
} as const;

function ChildPortrait({ child, size }: { child: Child; size: number }) {
  return (
    <View>
      <Avatar name={child.name} photoId={child.avatarPhotoId} size={size} />
      {!child.avatarPhotoId && (
        <ServerImage
          path={getPortraitPath(child.appearance)}
          style={{ position: 'absolute', width: size, height: size, borderRadius: size / 2 }}
        />
      )}
    </View>
  );
}

function HeroStep({ child }: { child: Child }) {
  const { draft, updateDraft } = useStoryDraft(child);
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const isOnlyChoice = child.characters.length === 0;
  const pictureSize = (isTablet ? 130 : isCompact ? 76 : 100) * (isOnlyChoice ? 1.5 : 1);
  const columnCount = isOnlyChoice || (hasLargeText && !isTablet) ? 1 : isTablet ? 3 : 2;

  return (
    <Screen
      header={{ title: TITLE, subtitle: `For ${child.name}` }}
      footer={
        <Button label="Next" icon={ArrowRight} onPress={() => router.navigate('/storybook/idea')} />
      }
    >
      <StepProgress step={STEPS.hero} stepCount={STEP_COUNT} />
      <OfflineBanner message="You can work on your idea. Writing the story needs a connection." />
      <Panel>
        <Section title="Who is the hero?" description="The hero always saves the day.">
          <View role="radiogroup" aria-label="Hero">
            <Grid columnCount={columnCount}>
              <OptionCard
                label={child.name}
                description={`Age ${child.age}`}
                isSelected={draft.heroRef === CHILD_HERO_REF}
                onPress={() => updateDraft({ heroRef: CHILD_HERO_REF })}
                className="grow"
              >
                <ChildPortrait child={child} size={pictureSize} />
              </OptionCard>
              {child.characters.map(({ id, name, kind, photoId }, index) => (
                <OptionCard
                  key={id}
                  label={name}
                  description={CHARACTER_KINDS[kind].label}
                  isSelected={draft.heroRef === id}
                  onPress={() => updateDraft({ heroRef: id })}
                  className="grow"
                >
                  {photoId ? (
                    <Avatar name={name} photoId={photoId} size={pictureSize} />
                  ) : (
                    <StoryPicture
                      name={CHARACTER_KINDS[kind].picture}
                      size={pictureSize}
                      tintIndex={index}
                    />
                  )}
                </OptionCard>
              ))}
            </Grid>
          </View>
        </Section>
        <ListItem
          label="Add a character"
          description="A pet, toy, drawing or favorite person"
          icon={Plus}
          onPress={() => router.navigate({ pathname: '/children/[id]', params: { id: child.id } })}
        />
      </Panel>
    </Screen>
  );
}

export function HeroScreen() {
  return (
    <WithSelectedChild title={TITLE}>{(child) => <HeroStep child={child} />}</WithSelectedChild>
  );
}
