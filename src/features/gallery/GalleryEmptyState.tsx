import { router } from 'expo-router';

import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { Panel } from '@/core/ui/Panel';
import { useSelectedChild } from '@/features/children/useSelectedChild';

import type { GalleryFilter } from './galleryFilter';

const CONTENT_BY_TYPE = {
  all: {
    artwork: 'emptyPages',
    title: 'Make your first page',
    message: 'Every page and book you make is kept here, ready to color or print.',
    buttonLabel: 'Start with a photo',
    href: '/photo-page',
  },
  photoPage: {
    artwork: 'tilePhoto',
    title: 'No photo pages yet',
    message: 'Turn a pet, a toy or a big smile into a page to color.',
    buttonLabel: 'Make a photo page',
    href: '/photo-page',
  },
  storyBook: {
    artwork: 'tileStorybook',
    title: 'No books yet',
    message: 'Make your child the hero of a story to read and color.',
    buttonLabel: 'Make a storybook',
    href: '/storybook',
  },
  learnPage: {
    artwork: 'tileLearn',
    title: 'No learning pages yet',
    message: 'Letters, numbers, foods and things to find, made for your child’s age.',
    buttonLabel: 'Make a learning page',
    href: '/learn',
  },
} as const;

export function GalleryEmptyState({ filter }: { filter: GalleryFilter }) {
  const { selectChild } = useSelectedChild();
  const { buttonLabel, href, ...content } = CONTENT_BY_TYPE[filter.type ?? 'all'];
  function startCreating() {
    if (filter.childId) selectChild(filter.childId);
    router.navigate(href);
  }
  return (
    <Panel>
      <EmptyState {...content}>
        <Button label={buttonLabel} onPress={startCreating} />
      </EmptyState>
    </Panel>
  );
}
