import { countCharacters } from '@/core/text';
import { Panel } from '@/core/ui/Panel';
import { TextField } from '@/core/ui/TextField';
import type { Child } from '@/features/children/queries';

import { useStoryDraft, type StoryDraft } from '../useStoryDraft';
import { IdeaCardPicker } from './IdeaCardPicker';
import { MAX_PROMPT_LENGTH, validatePromptLength } from './promptRules';
import { PromptShortcuts } from './PromptShortcuts';
import { ReviewSummary } from './ReviewSummary';
import type { LiveReview } from './useLiveReview';
import { WordQuestion } from './WordQuestion';

type WordDefinition = StoryDraft['wordDefinitions'][number];

/** The answers about words that are still in the prompt. */
export function listActiveDefinitions({ prompt, wordDefinitions }: StoryDraft): WordDefinition[] {
  return wordDefinitions.filter(({ word }) => prompt.toLowerCase().includes(word.toLowerCase()));
}

interface PromptEditorProps {
  child: Child;
  liveReview: LiveReview;
}

export function PromptEditor({ child, liveReview }: PromptEditorProps) {
  const { draft, heroName, updateDraft } = useStoryDraft(child);
  const { prompt } = draft;
  const changePrompt = (text: string) => updateDraft({ prompt: text });
  const lengthMessage = prompt === '' ? undefined : validatePromptLength(prompt);
  const isTooLong = countCharacters(prompt) > MAX_PROMPT_LENGTH;

  const definitions = listActiveDefinitions(draft);
  const { review } = liveReview;
  const questionWords =
    review?.status === 'accepted'
      ? [...new Set([...definitions.map(({ word }) => word), ...review.unknownWords])].sort()
      : [];

  function defineWord(definition: WordDefinition) {
    const otherDefinitions = definitions.filter(({ word }) => word !== definition.word);
    updateDraft({ wordDefinitions: [...otherDefinitions, definition] });
  }

  return (
    <>
      <Panel>
        <TextField
          label="Your idea"
          placeholder={`${heroName} opens a bakery on the moon. No monsters, please!`}
          multiline
          value={prompt}
          onChangeText={changePrompt}
          characterLimit={MAX_PROMPT_LENGTH}
          error={isTooLong ? lengthMessage : undefined}
          hint={lengthMessage ?? 'An adventure, a wish or a worry.'}
        />
        <ReviewSummary {...liveReview} />
        {questionWords.map((word) => (
          <WordQuestion
            key={word}
            word={word}
            category={definitions.find((definition) => definition.word === word)?.category}
            onAnswer={(category) => defineWord({ word, category })}
          />
        ))}
        <PromptShortcuts
          childId={child.id}
          heroName={heroName}
          prompt={prompt}
          onChangePrompt={changePrompt}
        />
      </Panel>
      <IdeaCardPicker
        prompt={prompt}
        heroName={heroName}
        companionNames={[child, ...child.characters]
          .map(({ name }) => name)
          .filter((name) => name !== heroName)}
        onChangePrompt={changePrompt}
      />
    </>
  );
}
