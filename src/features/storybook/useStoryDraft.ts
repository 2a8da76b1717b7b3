import { useEffect } from 'react';
import { z } from 'zod';

import { useStoredValue } from '@/core/storage/storedValues';
import { useChildren, type Child } from '@/features/children/queries';

export const CHILD_HERO_REF = 'child';

const draftSchema = z.object({
  heroRef: z.string(),
  source: z.enum(['theme', 'prompt']),
  themeId: z.string().optional(),
  prompt: z.string(),
  wordDefinitions: z.array(
    z.object({
      word: z.string(),
      category: z.enum(['animal', 'person', 'place', 'vehicle', 'thing']),
    }),
  ),
});

export type StoryDraft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: StoryDraft = {
  heroRef: CHILD_HERO_REF,
  source: 'theme',
  prompt: '',
  wordDefinitions: [],
};

const draftsSchema = z.record(z.string(), draftSchema);
const useDraftsByChildId = () => useStoredValue('storyDrafts', draftsSchema);

/** The choices for a child's next story. They survive leaving the screen and restarting the app. */
export function useStoryDraft(child: Child) {
  const [drafts, storeDrafts] = useDraftsByChildId();
  const storedDraft = drafts?.[child.id] ?? EMPTY_DRAFT;
  // The hero of a stored draft may have been removed from the profile since.
  const heroCharacter = child.characters.find(({ id }) => id === storedDraft.heroRef);
  const draft = { ...storedDraft, heroRef: heroCharacter?.id ?? CHILD_HERO_REF };
  return {
    draft,
    heroName: heroCharacter?.name ?? child.name,
    updateDraft: (changes: Partial<StoryDraft>) =>
      storeDrafts({ ...drafts, [child.id]: { ...draft, ...changes } }),
  };
}

/** Erases the drafts of children who were deleted, on this device or another. */
export function useStoryDraftCleanup(): void {
  const { data: children } = useChildren();
  const [drafts, storeDrafts] = useDraftsByChildId();
  useEffect(() => {
    if (!children || !drafts) return;
    const entries = Object.entries(drafts);
    const keptEntries = entries.filter(([childId]) => children.some(({ id }) => id === childId));
    if (keptEntries.length < entries.length) storeDrafts(Object.fromEntries(keptEntries));
  }, [children, drafts, storeDrafts]);
}
