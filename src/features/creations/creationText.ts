import type { Creation } from './types';

export function getCreationNoun(creation: Creation): 'book' | 'page' {
  return creation.type === 'storyBook' ? 'book' : 'page';
}

export function isInProgress({ status }: Pick<Creation, 'status'>): boolean {
  return status === 'pending' || status === 'generating';
}
