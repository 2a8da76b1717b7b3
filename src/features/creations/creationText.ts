import type { Creation } from './types';

export function getCreationNoun(creation: Creation): 'book' | 'page' {
  return creation.type === 'storyBook' ? 'book' : 'page';
}

export function isInProgress({ status }: Creation): boolean {
  return status === 'pending' || status === 'generating';
}
