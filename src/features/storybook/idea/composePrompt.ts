import { IDEA_CARDS, type CardGroup, type IdeaCard } from './ideaCards';

/** Stands in for the hero and the action until the parent picks what happens. */
const PLACEHOLDER_OPENING = 'A story';

export function findSelectedCard(prompt: string, group: CardGroup): IdeaCard | undefined {
  return IDEA_CARDS[group].find(({ phrase }) => prompt.includes(phrase));
}

/** Splits off the mood sentence, so that other cards extend the idea and not the mood. */
function splitMood(prompt: string): [idea: string, mood: string] {
  const mood = findSelectedCard(prompt, 'Mood')?.phrase ?? '';
  return [prompt.replace(mood, '').trim(), mood];
}

function joinSentences(first: string, second: string): string {
  if (first === '' || second === '') return first + second;
  return /[.!?]$/.test(first) ? `${first} ${second}` : `${first}. ${second}`;
}

/** Adds `words` to the last sentence of the idea, before its punctuation. */
function extendIdea(prompt: string, words: string): string {
  const [idea, mood] = splitMood(prompt);
  const extendedIdea = (idea || PLACEHOLDER_OPENING).replace(/[.!?]*$/, (end) => ` ${words}${end}`);
  return joinSentences(extendedIdea, mood);
}

export function addCompanion(prompt: string, companion: string): string {
  const companionCard = findSelectedCard(prompt, 'Who');
  if (companionCard && prompt.includes(`with ${companionCard.phrase}`)) {
    return prompt.replace(companionCard.phrase, (phrase) => `${companion} and ${phrase}`);
  }
  const endsWithName = /\bwith \p{Lu}[^.!?]*[.!?]*$/u.test(splitMood(prompt)[0]);
  const hasPlace = findSelectedCard(prompt, 'Where') !== undefined;
  return extendIdea(prompt, `${endsWithName && !hasPlace ? 'and' : 'with'} ${companion}`);
}

function addAction(prompt: string, sentence: string): string {
  const [idea, mood] = splitMood(prompt);
  const isPlaceholder = new RegExp(`^${PLACEHOLDER_OPENING} (with|in|on|at) `).test(idea);
  const newIdea = isPlaceholder
    ? sentence + idea.slice(PLACEHOLDER_OPENING.length)
    : joinSentences(idea, sentence);
  return joinSentences(newIdea, mood);
}

function addCard(prompt: string, group: CardGroup, { phrase }: IdeaCard, heroName: string) {
  switch (group) {
    case 'Who':
      return addCompanion(prompt, phrase);
    case 'Where':
      return extendIdea(prompt, phrase);
    case 'What':
      return addAction(prompt, `${heroName} ${phrase}`);
    case 'Mood':
      return joinSentences(prompt.trim(), phrase);
  }
}

function removeCard(prompt: string, group: CardGroup, { phrase }: IdeaCard, heroName: string) {
  const action = `${heroName} ${phrase}`;
  const remainder =
    group === 'What' && prompt.startsWith(action)
      ? PLACEHOLDER_OPENING + prompt.slice(action.length)
      : prompt.replace(action, phrase).replace(new RegExp(` ?((with|and) )?${phrase}`), '');
  return remainder.replace(new RegExp(`^${PLACEHOLDER_OPENING}(\\.|$)`), '').trim();
}

/** Writes the card into the prompt in place of its group's other card, or removes it again. */
export function toggleCard(prompt: string, group: CardGroup, card: IdeaCard, heroName: string) {
  const selectedCard = findSelectedCard(prompt, group);
  if (selectedCard === card) return removeCard(prompt, group, card, heroName);
  if (selectedCard) return prompt.replace(selectedCard.phrase, card.phrase);
  return addCard(prompt, group, card, heroName);
}

/** A whole idea of one random card from each group. `getRandom` returns a value in [0, 1). */
export function createSurprisePrompt(heroName: string, getRandom = Math.random): string {
  return (['What', 'Who', 'Where', 'Mood'] as const).reduce((prompt, group) => {
    const cards = IDEA_CARDS[group];
    const card = cards[Math.floor(getRandom() * cards.length)];
    return card ? addCard(prompt, group, card, heroName) : prompt;
  }, '');
}
