import type { Theme } from '../queries';

const listWords = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** The themes in which every word of `query` begins a word. "pirates" finds "pirate" too. */
export function searchThemes(themes: Theme[], query: string): Theme[] {
  const prefixes = listWords(query).map((word) => word.replace(/(...)s$/, '$1'));
  return themes.filter(({ title, keywords, seedPrompt }) => {
    const words = listWords([title, ...keywords, seedPrompt].join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

/** A child who has outgrown every range gets the themes of the oldest age. */
export function partitionThemesByAge(themes: Theme[], age: number) {
  const clampedAge = Math.min(age, 12);
  const isSuited = ({ ageMin, ageMax }: Theme) => ageMin <= clampedAge && clampedAge <= ageMax;
  return {
    suitedThemes: themes.filter(isSuited),
    otherThemes: themes.filter((theme) => !isSuited(theme)),
  };
}
