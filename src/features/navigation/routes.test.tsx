import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';

import { createCreation, createCreationPage, createCreationRoutes } from '@test/creationFixtures';
import { createChild } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';

import { answerGateRequest } from '@/features/parent-gate/gateStore';

const ROUTE_IDS = {
  books: 'book-1',
  children: 'child-1',
  color: 'creation-1',
  creations: 'creation-1',
  sketch: 'cat',
  stories: 'story-1',
};
const CREATIONS = [
  createCreation(),
  createCreation({
    id: 'book-1',
    type: 'storyBook',
    pages: [createCreationPage({ text: 'Once.' })],
  }),
];

const signedInUrls = readdirSync('app/(app)', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.includes('_layout'))
  .map(
    (path) =>
      `/${path.replace(/(\/?index)?\.tsx$/, '').replace('[id]', ROUTE_IDS[path.split('/')[0]])}`,
  );

test.each([...signedInUrls, '/privacy', '/terms', '/unknown'])(
  '%s renders without an error',
  async (url) => {
    await renderApp({
      url,
      routes: createCreationRoutes(CREATIONS),
      prepare: () => answerGateRequest(true),
    });

    expect(await screen.findAllByRole('button')).not.toEqual([]);
    expect(screen.queryByText(/colored outside the lines/)).toBeNull();
  },
);

test('a rendering error shows the error screen, and Try again recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { server } = await renderApp({
    routes: { 'GET /children': [createChild({ name: null })] },
  });
  await screen.findByText(/colored outside the lines/);

  server.routes['GET /children'] = [createChild()];
  await pressButton('Try again');
  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  consoleError.mockRestore();
});
