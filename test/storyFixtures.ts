export const createTheme = (overrides = {}) => ({
  id: 'space-mission',
  title: 'Space mission',
  ageMin: 2,
  ageMax: 12,
  seedPrompt: 'Fly a rocket to the moon.',
  keywords: ['astronaut'],
  propId: 'rocket',
  ...overrides,
});

export const createReview = (overrides = {}) => ({
  status: 'accepted',
  rejection: null,
  topics: [{ kind: 'character', label: 'Mia' }],
  exclusions: [],
  unknownWords: [],
  approximations: [],
  unusedPhrases: [],
  ...overrides,
});

export const createStoryRequest = (overrides = {}) => ({
  id: 'story-1',
  childId: 'child-1',
  heroRef: 'child',
  themeId: 'space-mission',
  prompt: null,
  status: 'ready',
  detailLevel: 'medium',
  outlines: ['Up and Away', 'The Lost Star', 'Moon Picnic'].map((title) => ({
    title,
    summary: `A summary of ${title}.`,
    pageCount: 8,
  })),
  chosenIndex: null,
  creationId: null,
  creditRefunded: false,
  isRetryFree: true,
  createdAt: '2030-01-10T12:00:00Z',
  ...overrides,
});
