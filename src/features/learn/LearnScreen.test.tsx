import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createCreation } from '@test/creationFixtures';
import { createErrorResponse } from '@test/fakeServer';
import { createAccount, createChild } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';

const CREATION = createCreation({ type: 'learnPage', status: 'pending', pages: [] });

async function renderLearnScreen(routes = {}) {
  const app = await renderApp({
    url: '/learn',
    routes: { 'POST /creations': CREATION, ...routes },
  });
  await screen.findByText(/Uses 1 of your|no page credits/);
  const listRequests = () => app.server.listRequests('POST /creations');
  const listKeys = () => listRequests().map(({ headers }) => headers.get('Idempotency-Key'));
  return { ...app, listRequests, listKeys };
}

test('creating a page for a chosen letter sends it and opens the creation', async () => {
  const { listRequests } = await renderLearnScreen();
  await pressButton('D', 'radio');
  await pressButton('Create a page for D');
  expect(listRequests().map(({ body }) => body)).toEqual([
    { type: 'learnPage', childId: 'child-1', options: { category: 'letters', letter: 'D' } },
  ]);
  expect(screen).toHavePathname(`/creations/${CREATION.id}`);
});

test('“Surprise me” leaves the number to the server', async () => {
  const { listRequests } = await renderLearnScreen();
  await pressButton('Numbers & Counting', 'radio');
  await pressButton('12', 'radio');
  await pressButton('Surprise me', 'radio');
  await pressButton('Create');
  expect(listRequests()[0].body.options).toEqual({ category: 'numbers' });
});

test('a chosen letter is not sent with another category', async () => {
  const { listRequests } = await renderLearnScreen();
  await pressButton('D', 'radio');
  await pressButton('Foods', 'radio');
  await pressButton('Create');
  expect(listRequests()[0].body.options).toEqual({ category: 'foods' });
});

test('the description follows the child’s age', async () => {
  await renderLearnScreen({
    'GET /children': [createChild({ age: 9, defaultDetailLevel: 'detailed' })],
  });
  expect(await screen.findByText(/word search/)).toBeOnTheScreen();
});

test('trying again after an error repeats the idempotency key', async () => {
  const { server, listKeys } = await renderLearnScreen({
    'POST /creations': () => createErrorResponse(500, 'internal'),
  });
  await pressButton('Create');
  await screen.findByRole('alert');
  server.routes['POST /creations'] = CREATION;
  await pressButton('Create');
  expect(listKeys()).toEqual([listKeys()[0], listKeys()[0]]);
});

test('a second page with the same options has a new idempotency key', async () => {
  const { listKeys } = await renderLearnScreen();
  await pressButton('Create');
  await act(async () => router.back());
  await pressButton('Create');
  expect(new Set(listKeys()).size).toBe(2);
});

test('without page credits, Create offers more and sends nothing', async () => {
  const { listRequests } = await renderLearnScreen({
    'GET /account': createAccount({ balances: { pageMonthly: 0 } }),
  });
  await pressButton('Create');
  expect(await screen.findByText('You’re out of pages')).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

test('offline, Create is disabled under the offline banner', async () => {
  const { services } = await renderLearnScreen();
  await act(async () => services.network.setConnected(false));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});
