import type { StoryPictureName } from '../storyPictureSources';

export const CARD_GROUPS = ['Who', 'Where', 'What', 'Mood'] as const;

export type CardGroup = (typeof CARD_GROUPS)[number];

export interface IdeaCard {
  label: string;
  picture: StoryPictureName;
  /** The words that the card writes: a companion, a place, a predicate or a whole sentence. */
  phrase: string;
}

export const CARD_GROUP_QUESTIONS: Record<CardGroup, string> = {
  Who: 'Who comes along?',
  Where: 'Where does it happen?',
  What: 'What happens?',
  Mood: 'How should it feel?',
};

export const IDEA_CARDS: Record<CardGroup, IdeaCard[]> = {
  Who: [
    { label: 'Dragon', picture: 'dragon', phrase: 'a friendly dragon' },
    { label: 'Unicorn', picture: 'unicorn', phrase: 'a unicorn' },
    { label: 'Robot', picture: 'robot', phrase: 'a little robot' },
    { label: 'Dinosaur', picture: 'sauropod', phrase: 'a baby dinosaur' },
    { label: 'Puppy', picture: 'dog-face', phrase: 'a playful puppy' },
    { label: 'Penguin', picture: 'penguin', phrase: 'a clumsy penguin' },
    { label: 'Owl', picture: 'owl', phrase: 'a wise owl' },
    { label: 'Alien', picture: 'alien', phrase: 'a curious alien' },
  ],
  Where: [
    { label: 'The moon', picture: 'crescent-moon', phrase: 'on the moon' },
    { label: 'Castle', picture: 'castle', phrase: 'at a castle' },
    { label: 'Jungle', picture: 'palm-tree', phrase: 'in the jungle' },
    { label: 'Coral reef', picture: 'tropical-fish', phrase: 'at a coral reef' },
    { label: 'Forest', picture: 'mushroom', phrase: 'in an enchanted forest' },
    { label: 'Beach', picture: 'umbrella-on-ground', phrase: 'at the beach' },
    { label: 'Farm', picture: 'tractor', phrase: 'on a farm' },
    { label: 'North Pole', picture: 'snowflake', phrase: 'at the North Pole' },
  ],
  What: [
    { label: 'Treasure', picture: 'gem-stone', phrase: 'searches for buried treasure' },
    { label: 'Big cake', picture: 'birthday-cake', phrase: 'bakes a giant cake' },
    { label: 'Rescue', picture: 'cat-face', phrase: 'rescues a lost kitten' },
    { label: 'Race', picture: 'trophy', phrase: 'enters a big race' },
    { label: 'Show', picture: 'performing-arts', phrase: 'puts on a talent show' },
    { label: 'Mystery', picture: 'magnifying-glass-tilted-left', phrase: 'solves a mystery' },
    { label: 'Invention', picture: 'gear', phrase: 'builds a flying machine' },
    { label: 'Party', picture: 'party-popper', phrase: 'plans a surprise party' },
  ],
  Mood: [
    { label: 'Silly', picture: 'zany-face', phrase: 'Make it silly.' },
    { label: 'Exciting', picture: 'star-struck', phrase: 'Make it exciting.' },
    { label: 'Gentle', picture: 'relieved-face', phrase: 'Keep it gentle.' },
    { label: 'Bedtime', picture: 'sleeping-face', phrase: 'A bedtime story.' },
  ],
};
