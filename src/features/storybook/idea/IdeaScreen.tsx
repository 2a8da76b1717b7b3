import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Keyboard } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Screen } from '@/core/ui/Screen';
import { StepProgress } from '@/core/ui/StepProgress';
import { Tabs } from '@/core/ui/Tabs';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { showToast } from '@/core/ui/toast';
import { CreditCost } from '@/features/billing/CreditCost';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import type { Child } from '@/features/children/queries';
import { WithSelectedChild } from '@/features/children/WithSelectedChild';

import { useCreateStory, useThemes, type StoryRequest, type StoryRequestInput } from '../queries';
import { STEP_COUNT, STEPS } from '../steps';
import { useStoryDraft, type StoryDraft } from '../useStoryDraft';
import { listActiveDefinitions, PromptEditor } from './PromptEditor';
import { validatePromptLength } from './promptRules';
import { ThemePicker } from './ThemePicker';
import { useLiveReview } from './useLiveReview';

const TITLE = 'What’s it about?';
const TAB_LABELS = { theme: 'Pick a theme', prompt: 'Write your own' } as const;

function buildRequest(childId: string, draft: StoryDraft): StoryRequestInput {
  const { heroRef, source, themeId, prompt } = draft;
  return source === 'theme'
    ? { childId, heroRef, themeId }
    : { childId, heroRef, prompt: prompt.trim(), wordDefinitions: listActiveDefinitions(draft) };
}

function IdeaStep({ child }: { child: Child }) {
  const { draft, heroName, updateDraft } = useStoryDraft(child);
  const isOnline = useIsOnline();
  const { isCompact, hasLargeText } = useLayout();
  const checkCredit = useCreditCheck('story');
  const creation = useCreateStory();
  const request = buildRequest(child.id, draft);
  const liveReview = useLiveReview(request);
  const selectedTheme = useThemes().data?.find(({ id }) => id === request.themeId);

  const isRejected = liveReview.isCurrent && Boolean(liveReview.review?.rejection);
  const hasIdea =
    draft.source === 'theme'
      ? selectedTheme !== undefined
      : validatePromptLength(draft.prompt) === undefined && !isRejected;

  function openOutlines({ id }: StoryRequest) {
    updateDraft(
      draft.source === 'theme' ? { themeId: undefined } : { prompt: '', wordDefinitions: [] },
    );
    router.dismissTo('/');
    router.navigate({ pathname: '/stories/[id]', params: { id } });
  }

  async function createStory() {
    Keyboard.dismiss();
    if (!(await checkCredit())) return;
    creation.mutate(request, {
      onSuccess: openOutlines,
      onError: (error) => showToast(describeError(error)),
    });
  }

  const footer = (
    <>
      {selectedTheme && !isCompact && !hasLargeText && (
        <Text variant="caption" color="label" numberOfLines={2} className="text-center">
          {selectedTheme.seedPrompt}
        </Text>
      )}
      <Button
        label="Create story"
        icon={WandSparkles}
        isDisabled={!hasIdea || !isOnline}
        isLoading={creation.isPending}
        onPress={() => void createStory()}
      />
      <CreditCost kind="story" />
    </>
  );

  return (
    <Screen header={{ title: TITLE, subtitle: `Starring ${heroName}` }} footer={footer}>
      <StepProgress step={STEPS.idea} stepCount={STEP_COUNT} />
      <OfflineBanner message="You can work on your idea. Writing the story needs a connection." />
      <Tabs
        labels={Object.values(TAB_LABELS)}
        value={TAB_LABELS[draft.source]}
        onChange={(label) =>
          updateDraft({ source: label === TAB_LABELS.theme ? 'theme' : 'prompt' })
        }
      />
      {draft.source === 'theme' ? (
        <ThemePicker
          age={child.age}
          selectedThemeId={draft.themeId}
          onSelect={(themeId) => updateDraft({ themeId })}
          onWriteOwn={(query) =>
            updateDraft({ source: 'prompt', prompt: `${draft.prompt} ${query}`.trim() })
          }
        />
      ) : (
        <PromptEditor child={child} liveReview={liveReview} />
      )}
    </Screen>
  );
}

export function IdeaScreen() {
  return (
    <WithSelectedChild title={TITLE}>{(child) => <IdeaStep child={child} />}</WithSelectedChild>
  );
}
