import { createChanges, createCreation } from '@test/creationFixtures';
import { createTestServices } from '@test/createTestServices';
import { createFakeServer } from '@test/fakeServer';

import { createApi } from '@/core/api/useApi';

import { applyChanges, EMPTY_CREATION_LIST, fetchChanges } from './creationList';

const older = createCreation({ id: 'older', createdAt: '2027-01-01T10:00:00Z' });
const newer = createCreation({ id: 'newer', createdAt: '2027-01-01T10:00:00.5Z' });

test('a changed creation keeps its position by creation time', () => {
  const changed = { ...older, status: 'failed' };

  expect(applyChanges([newer, older], [changed], [])).toEqual([newer, changed]);
});

test('a deleted creation leaves the list', () => {
  expect(applyChanges([newer, older], [], ['newer'])).toEqual([older]);
});

test('follows the feed until it has no more', async () => {
  const server = createFakeServer({
    'GET /changes': ({ searchParams }) =>
      searchParams.get('cursor') === '1'
        ? { ...createChanges([newer]), cursor: 2 }
        : { ...createChanges([older]), hasMore: true },
  });
  const api = createApi(createTestServices(server.fetch), 'token');

  expect(await fetchChanges(api, EMPTY_CREATION_LIST)).toEqual({
    creations: [newer, older],
    cursor: 2,
  });
});
