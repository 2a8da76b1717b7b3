import * as fc from 'fast-check';

import { addCompanion, createSurprisePrompt, findSelectedCard, toggleCard } from './composePrompt';
import { CARD_GROUPS, IDEA_CARDS } from './ideaCards';
import { validatePromptLength } from './promptRules';

function tapCards(prompt, ...labels) {
  return labels.reduce((text, label) => {
    const group = CARD_GROUPS.find((name) => IDEA_CARDS[name].some((card) => card.label === label));
    const card = IDEA_CARDS[group].find((candidate) => candidate.label === label);
    return toggleCard(text, group, card, 'Mia');
  }, prompt);
}

test('cards in any order make one sentence, with the mood last', () => {
  expect(tapCards('', 'Silly', 'Dragon', 'The moon', 'Big cake')).toBe(
    'Mia bakes a giant cake with a friendly dragon on the moon. Make it silly.',
  );
});

test('a card extends the parent’s sentence before its punctuation', () => {
  expect(tapCards('Mia learns to skate!', 'Penguin')).toBe(
    'Mia learns to skate with a clumsy penguin!',
  );
});

test('a card replaces the other card of its group', () => {
  expect(tapCards('', 'Castle', 'Beach')).toBe('A story at the beach');
});

test('a second tap removes the card and keeps the parent’s words', () => {
  expect(tapCards('Mia learns to skate', 'Owl', 'Owl')).toBe('Mia learns to skate');
});

test('removing the action keeps the companion', () => {
  expect(tapCards('', 'Race', 'Robot', 'Race')).toBe('A story with a little robot');
});

test('a saved character joins a companion card', () => {
  expect(addCompanion(tapCards('', 'Unicorn'), 'Biscuit')).toBe(
    'A story with Biscuit and a unicorn',
  );
});

test('a name with a dollar sign is written as it is', () => {
  expect(addCompanion(tapCards('', 'Unicorn'), 'Ca$&h')).toContain('with Ca$&h and');
});

test('tapping any card twice leaves an empty prompt empty', () => {
  for (const { label } of Object.values(IDEA_CARDS).flat()) {
    expect(tapCards('', label, label)).toBe('');
  }
});

test('a surprise has a card of every group and a valid length', () => {
  const randomValues = fc.infiniteStream(fc.double({ min: 0, max: 0.999, noNaN: true }));
  fc.assert(
    fc.property(randomValues, (values) => {
      const prompt = createSurprisePrompt('Mia', () => values.next().value);
      expect(CARD_GROUPS.filter((group) => !findSelectedCard(prompt, group))).toEqual([]);
      expect(validatePromptLength(prompt)).toBeUndefined();
    }),
    { seed: 1 },
  );
});
