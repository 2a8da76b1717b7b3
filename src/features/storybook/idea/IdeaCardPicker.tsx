import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/core/ui/Chip';
import { Grid } from '@/core/ui/Grid';
import { OptionCard } from '@/core/ui/OptionCard';
import { Panel } from '@/core/ui/Panel';
import { Section } from '@/core/ui/Section';
import { Tabs } from '@/core/ui/Tabs';
import { useLayout } from '@/core/ui/theme';

import { StoryPicture } from '../StoryPicture';
import { addCompanion, findSelectedCard, toggleCard } from './composePrompt';
import { CARD_GROUP_QUESTIONS, CARD_GROUPS, IDEA_CARDS, type CardGroup } from './ideaCards';

interface IdeaCardPickerProps {
  prompt: string;
  heroName: string;
  /** The child and the saved characters, without the hero. */
  companionNames: string[];
  onChangePrompt: (prompt: string) => void;
}

/** Picture cards and saved characters that write themselves into the prompt. */
export function IdeaCardPicker({
  prompt,
  heroName,
  companionNames,
  onChangePrompt,
}: IdeaCardPickerProps) {
  const [group, setGroup] = useState<CardGroup>('Who');
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const selectedCard = findSelectedCard(prompt, group);
  const absentNames = companionNames.filter((name) => !prompt.includes(name));
  const columnCount = hasLargeText && !isTablet ? 2 : isCompact ? 3 : 4;

  return (
    <Panel>
      <Tabs labels={CARD_GROUPS} value={group} onChange={setGroup} />
      <Section title={CARD_GROUP_QUESTIONS[group]}>
        <View role="radiogroup" aria-label={CARD_GROUP_QUESTIONS[group]}>
          <Grid columnCount={columnCount} gap={isTablet ? 12 : 6}>
            {IDEA_CARDS[group].map((card, index) => (
              <OptionCard
                key={card.label}
                label={card.label}
                isSelected={card === selectedCard}
                onPress={() => onChangePrompt(toggleCard(prompt, group, card, heroName))}
                className="grow"
              >
                <StoryPicture name={card.picture} size={isTablet ? 84 : 54} tintIndex={index} />
              </OptionCard>
            ))}
          </Grid>
        </View>
        {group === 'Who' && absentNames.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {absentNames.map((name, index) => (
              <Chip
                key={index}
                label={name}
                icon={Plus}
                onPress={() => onChangePrompt(addCompanion(prompt, name))}
              />
            ))}
          </View>
        )}
      </Section>
    </Panel>
  );
}
