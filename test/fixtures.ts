export const ACCOUNT_ID = 'account-1';

export const createAccount = ({ balances, ...overrides } = {}) => ({
  id: ACCOUNT_ID,
  email: 'parent@example.com',
  plan: 'basic',
  planPeriodEnd: '2030-02-10T12:00:00Z',
  balances: { pageMonthly: 100, storyMonthly: 1, pageExtra: 0, storyExtra: 0, ...balances },
  consent: { version: 1, grantedAt: '2030-01-10T12:00:00Z' },
  supportEmail: 'support@example.com',
  ...overrides,
});

export const createChild = (overrides = {}) => ({
  id: 'child-1',
  name: 'Mia',
  birthYear: new Date().getUTCFullYear() - 5,
  age: 5,
  defaultDetailLevel: 'medium',
  pronouns: null,
  appearance: { hairStyle: 'short', hasGlasses: false, usesWheelchair: false },
  avatarPhotoId: null,
  characters: [],
  createdAt: '2030-01-10T12:00:00Z',
  ...overrides,
});

/** What a signed-in app requests on its own: a Basic account with one child and no creations. */
export const createDefaultRoutes = () => ({
  'GET /health': () => ({ serverTime: new Date().toISOString() }),
  'GET /account': createAccount(),
  'GET /children': [createChild()],
  'GET /changes': { creations: [], deletedCreationIds: [], cursor: 0, hasMore: false },
  'GET /stories': [],
});
