import { validatePromptLength } from './promptRules';

test.each([10, 300])('a prompt of %i characters is valid', (length) => {
  expect(validatePromptLength('a'.repeat(length))).toBeUndefined();
});

test('surrounding spaces do not count toward the minimum', () => {
  expect(validatePromptLength('   a dragon   ')).toMatch('at least 10');
});

test('an emoji counts as one character', () => {
  expect(validatePromptLength('🦄'.repeat(300))).toBeUndefined();
});

test('a long prompt is told by how much', () => {
  expect(validatePromptLength('a'.repeat(302))).toBe('That’s 2 characters too long.');
});
