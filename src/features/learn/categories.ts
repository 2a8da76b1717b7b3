import type { Schemas } from '@/core/api/types';
import type { ArtworkName } from '@/core/ui/artworkSources';

export type Category = Schemas['LearnCategory'];

interface CategoryDetails {
  label: string;
  artwork: ArtworkName;
  /** What a page holds at each of the server's detail levels. */
  descriptions: Record<Schemas['DetailLevel'], string>;
}

export const CATEGORIES: Record<Category, CategoryDetails> = {
  letters: {
    label: 'Letters',
    artwork: 'learnLetters',
    descriptions: {
      simple: 'A giant letter to color and trace, with things that start with it.',
      medium: 'A letter and a word to trace, with things that start with it.',
      detailed: 'A patterned letter, a picture to color and a word search.',
    },
  },
  numbers: {
    label: 'Numbers & Counting',
    artwork: 'learnNumbers',
    descriptions: {
      simple: 'A giant number to color and trace, and things to count.',
      medium: 'Things to count, then the number and its name to trace.',
      detailed: 'Things to count, and six sums to solve.',
    },
  },
  foods: {
    label: 'Foods',
    artwork: 'learnFoods',
    descriptions: {
      simple: 'Big, tasty foods to name and color, and a word to trace.',
      medium: 'A market stall or a full plate, with names to read and trace.',
      detailed: 'A market stall with sums, or a full plate with spelling.',
    },
  },
  findAndSeek: {
    label: 'Find-and-Seek',
    artwork: 'learnFindAndSeek',
    descriptions: {
      simple: 'A friendly scene with three kinds of things to spot and color.',
      medium: 'A lively scene with four kinds of things to find and count.',
      detailed: 'A busy scene with six kinds of half-hidden things to track down.',
    },
  },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES) as Category[];
export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
export const NUMBERS = Array.from({ length: 20 }, (_, index) => index + 1);
