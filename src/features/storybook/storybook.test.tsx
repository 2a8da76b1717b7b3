import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createCreation, createCreationPage, createCreationRoutes } from '@test/creationFixtures';
import { createErrorResponse } from '@test/fakeServer';
import { createAccount, createChild } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';
import { createReview, createStoryRequest, createTheme } from '@test/storyFixtures';

import { REVIEW_DEBOUNCE_MS } from './idea/useLiveReview';

const IDEA = 'Mia opens a bakery on the moon';
const BISCUIT = { id: 'pet-1', name: 'Biscuit', kind: 'pet', description: 'A dog', photoId: null };

const renderStorybook = (url, routes = {}) =>
  renderApp({
    url,
    routes: {
      'GET /themes': [createTheme()],
      'GET /children/{id}/recent-prompts': [],
      'POST /stories/check': createReview(),
      'POST /stories': createStoryRequest(),
      'GET /stories/{id}': createStoryRequest(),
      ...routes,
    },
  });

async function openEditor(routes) {
  const app = await renderStorybook('/storybook/idea', routes);
  await pressButton('Write your own', 'tab');
  return app;
}

const getIdeaField = () => screen.getByLabelText('Your idea');
const getCreateButton = () => screen.getByRole('button', { name: 'Create story' });

async function typeIdea(text) {
  fireEvent.changeText(getIdeaField(), text);
  await act(() => jest.advanceTimersByTimeAsync(REVIEW_DEBOUNCE_MS));
}

describe('creating a story', () => {
  test('the chosen hero and theme are sent', async () => {
    const { server } = await renderStorybook('/storybook', {
      'GET /children': [createChild({ characters: [BISCUIT] })],
    });
    await pressButton('Biscuit', 'radio');
    await pressButton('Next');
    await pressButton('Space mission', 'radio');
    await pressButton('Create story');

    expect(await screen.findByText('The Lost Star')).toBeOnTheScreen();
    expect(server.listRequests('POST /stories').map(({ body }) => body)).toEqual([
      { childId: 'child-1', heroRef: 'pet-1', themeId: 'space-mission' },
    ]);
  });

  test('without a credit, an upgrade is offered and no request is sent', async () => {
    const { server } = await renderStorybook('/storybook/idea', {
      'GET /account': createAccount({ balances: { storyMonthly: 0 } }),
    });
    await pressButton('Space mission', 'radio');
    await pressButton('Create story');

    expect(await screen.findByText(/Upgrade to Premium or buy a story pack/)).toBeOnTheScreen();
    expect(server.listRequests('POST /stories')).toEqual([]);
  });

  test('a request that is sent again after an error keeps its idempotency key', async () => {
    const { server } = await openEditor({
      'POST /stories': () => createErrorResponse(429, 'rateLimited'),
    });
    await typeIdea(IDEA);
    await pressButton('Create story');
    await screen.findByText('rateLimited');
    await pressButton('Create story');

    const [first, second] = server.listRequests('POST /stories');
    expect(second.headers.get('Idempotency-Key')).toBe(first.headers.get('Idempotency-Key'));
  });
});

describe('the prompt editor', () => {
  test('a prompt that is too short is neither checked nor sent', async () => {
    const { server } = await openEditor();
    await typeIdea('a dragon');

    expect(getCreateButton()).toBeDisabled();
    expect(server.listRequests('POST /stories/check')).toEqual([]);
  });

  test('only the text at a pause in typing is checked', async () => {
    const { server } = await openEditor();
    fireEvent.changeText(getIdeaField(), 'Mia opens a bak');
    await typeIdea(IDEA);

    expect(server.listRequests('POST /stories/check').map(({ body }) => body.prompt)).toEqual([
      IDEA,
    ]);
  });

  test('the review says what is left out, approximated and unused', async () => {
    await openEditor({
      'POST /stories/check': createReview({
        exclusions: ['monsters'],
        approximations: [{ word: 'axolotl', drawnAs: 'a lizard' }],
        unusedPhrases: ['rhyming'],
      }),
    });
    await typeIdea(IDEA);

    expect(await screen.findByText('Leaving out: monsters.')).toBeOnTheScreen();
    expect(screen.getByText('We’ll draw the axolotl a bit like a lizard.')).toBeOnTheScreen();
    expect(screen.getByText('We couldn’t fit in “rhyming”.')).toBeOnTheScreen();
  });

  test('a refusal keeps the text and disables Create', async () => {
    await openEditor({
      'POST /stories/check': createReview({ status: 'refused', rejection: 'unsafeContent' }),
    });
    await typeIdea(IDEA);

    expect(await screen.findByText('Let’s try a different idea')).toBeOnTheScreen();
    expect(getIdeaField()).toHaveDisplayValue(IDEA);
    expect(getCreateButton()).toBeDisabled();
  });

  test('a failed check does not block Create', async () => {
    await openEditor({ 'POST /stories/check': () => createErrorResponse(429, 'rateLimited') });
    await typeIdea(IDEA);

    expect(await screen.findByText(/We can’t preview your idea/)).toBeOnTheScreen();
    expect(getCreateButton()).toBeEnabled();
  });

  test('the answer about an unknown word is sent with the story', async () => {
    const { server } = await openEditor({
      'POST /stories/check': createReview({ unknownWords: ['snorgle'] }),
    });
    await typeIdea('Mia meets a snorgle');
    await pressButton('Animal', 'radio');
    await pressButton('Create story');

    expect(server.listRequests('POST /stories')[0].body.wordDefinitions).toEqual([
      { word: 'snorgle', category: 'animal' },
    ]);
  });

  test('the draft survives a restart', async () => {
    const { restartApp } = await openEditor();
    await typeIdea(IDEA);
    await restartApp('/storybook/idea');

    expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue(IDEA);
  });

  test('“Surprise me” asks before it replaces the parent’s words', async () => {
    await openEditor();
    await typeIdea(IDEA);
    await pressButton('Surprise me');
    await pressButton('Keep mine');

    expect(getIdeaField()).toHaveDisplayValue(IDEA);
  });

  test('a recent idea fills the field', async () => {
    await openEditor({ 'GET /children/{id}/recent-prompts': [IDEA] });
    await pressButton('Recent');
    await pressButton(IDEA);

    expect(getIdeaField()).toHaveDisplayValue(IDEA);
  });
});

describe('a story request', () => {
  test('an open request is reopened from Home', async () => {
    await renderStorybook('/', { 'GET /stories': [createStoryRequest()] });
    await pressButton('Three stories are waiting');

    expect(await screen.findByText('Moon Picnic')).toBeOnTheScreen();
  });

  test('the selected outline is the one that is chosen', async () => {
    const { server } = await renderStorybook('/stories/story-1', {
      'POST /stories/{id}/choose': createCreation({
        type: 'storyBook',
        status: 'pending',
        pages: [],
      }),
    });
    await pressButton(/The Lost Star/, 'radio');
    await pressButton('Make this book');

    expect(server.listRequests('POST /stories/{id}/choose')[0].body).toEqual({ index: 1 });
  });

  test('a free retry needs no credit', async () => {
    const { server } = await renderStorybook('/stories/story-1', {
      'GET /account': createAccount({ balances: { storyMonthly: 0 } }),
      'GET /stories/{id}': createStoryRequest({ status: 'failed', outlines: [] }),
      'POST /stories/{id}/retry': createStoryRequest({ status: 'pending', outlines: [] }),
    });
    await pressButton('Retry');

    expect(server.listRequests('POST /stories/{id}/retry')).toHaveLength(1);
  });
});

describe('the reader', () => {
  const PAGE_WIDTH = 360;
  const pages = ['One.', 'Two.', 'Three.'].map((text, index) =>
    createCreationPage({ pageRef: String(index), text }),
  );
  const book = createCreation({ id: 'book-1', type: 'storyBook', pages });

  async function swipeToPage(pageIndex) {
    const size = { width: PAGE_WIDTH, height: 600 };
    fireEvent(await screen.findByTestId('book-pager'), 'layout', { nativeEvent: { layout: size } });
    fireEvent.scroll(screen.getByTestId('book-pages'), {
      nativeEvent: {
        contentOffset: { x: pageIndex * PAGE_WIDTH, y: 0 },
        contentSize: { ...size, width: (pages.length + 1) * PAGE_WIDTH },
        layoutMeasurement: size,
      },
    });
  }

  test('it reopens at the last page read', async () => {
    const { restartApp } = await renderStorybook('/books/book-1', createCreationRoutes([book]));
    await swipeToPage(1);
    await restartApp('/books/book-1');

    expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('a finished book reopens at its first page', async () => {
    const { restartApp } = await renderStorybook('/books/book-1', createCreationRoutes([book]));
    await swipeToPage(pages.length);
    await restartApp('/books/book-1');

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('a page whose text continues below its edge offers to keep reading', async () => {
    await renderStorybook('/books/book-1', createCreationRoutes([book]));
    await swipeToPage(0);
    expect(screen.queryByRole('button', { name: 'Keep reading' })).toBeNull();

    fireEvent(screen.getByText('One.'), 'contentSizeChange', PAGE_WIDTH, 900);

    expect(screen.getByRole('button', { name: 'Keep reading' })).toBeOnTheScreen();
  });

  test('Color opens the current page in the canvas', async () => {
    await renderStorybook('/books/book-1', createCreationRoutes([book]));
    await swipeToPage(1);
    await pressButton('Color');

    expect(screen).toHaveSearchParams({ id: 'book-1', pageRef: '1' });
  });
});
