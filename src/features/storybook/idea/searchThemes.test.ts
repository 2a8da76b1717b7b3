import { createTheme } from '@test/storyFixtures';

import { partitionThemesByAge, searchThemes } from './searchThemes';

const SPACE = createTheme();
const PIRATES = createTheme({
  id: 'pirate-treasure',
  title: 'Pirate treasure',
  ageMin: 6,
  seedPrompt: 'Search for treasure with a parrot.',
  keywords: ['ship'],
});
const THEMES = [SPACE, PIRATES];

test.each(['', '  '])('the query %p matches every theme', (query) => {
  expect(searchThemes(THEMES, query)).toEqual(THEMES);
});

test.each(['PIR', 'pirates', 'ship', 'parrot'])('%p finds the pirate theme', (query) => {
  expect(searchThemes(THEMES, query)).toEqual([PIRATES]);
});

test('every word of the query must match', () => {
  expect(searchThemes(THEMES, 'pirate rocket')).toEqual([]);
});

test('themes outside the child’s age come separately', () => {
  expect(partitionThemesByAge(THEMES, 4)).toEqual({
    suitedThemes: [SPACE],
    otherThemes: [PIRATES],
  });
});

test('a thirteen-year-old gets the themes of the oldest age', () => {
  expect(partitionThemesByAge(THEMES, 13).suitedThemes).toEqual(THEMES);
});
