import { act, screen, waitFor } from 'expo-router/testing-library';

import { ACCOUNT_ID } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';

import { findLesson } from './lessonCatalog';

const QUERY_CACHE_WRITE_DELAY_MS = 1000;
const SUN = findLesson('sun');
const BRUSH_STROKE = { kind: 'brush', color: '#26222A', width: 16, points: [100, 100, 300, 300] };

const getPracticePath = (childId) => `accounts/${ACCOUNT_ID}/sketches/${childId}/sun.json`;

function renderSunLesson(savedText, options = {}) {
  return renderApp({
    url: '/sketch/sun',
    prepare: (services) =>
      savedText && services.fileStore.writeFile(getPracticePath('child-1'), savedText),
    ...options,
  });
}

const formatPractice = (stepIndex, operations = []) =>
  JSON.stringify({ version: 1, stepIndex, operations });

test('the list shows the lessons of the selected difficulty', async () => {
  await renderApp({ url: '/sketch' });
  await pressButton('Tricky', 'tab');
  expect(screen.getByRole('button', { name: 'Unicorn' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Smiling Sun' })).toBeNull();
});

test('Next shows the following hint and advances the progress', async () => {
  await renderSunLesson();
  await pressButton('Next');
  expect(screen.getByText(SUN.strokes[1].hint)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Step 2 of 6' })).toBeOnTheScreen();
});

test('Back returns to the previous hint', async () => {
  await renderSunLesson(formatPractice(3));
  await screen.findByText(SUN.strokes[3].hint);
  await pressButton('Back');
  expect(screen.getByText(SUN.strokes[2].hint)).toBeOnTheScreen();
});

test('the final step shows the finished picture beside the child’s', async () => {
  await renderSunLesson(formatPractice(5, [BRUSH_STROKE]));
  await pressButton('Finish');
  expect(screen.getByLabelText('The finished picture')).toBeOnTheScreen();
  expect(screen.getByLabelText('By Mia')).toBeOnTheScreen();
});

test('the final step shows no blank frame to a child who drew on paper', async () => {
  await renderSunLesson(formatPractice(6));
  await screen.findByText('You did it!');
  expect(screen.queryByLabelText('By Mia')).toBeNull();
});

test('a finished lesson is marked in the list', async () => {
  const { restartApp } = await renderSunLesson(formatPractice(5));
  await pressButton('Finish');
  await restartApp('/sketch');
  expect(await screen.findByRole('button', { name: 'Smiling Sun, finished' })).toBeOnTheScreen();
});

test('a lesson resumes at its step after a restart without a connection', async () => {
  const { services, restartApp } = await renderSunLesson(formatPractice(1));
  await screen.findByText(SUN.strokes[1].hint);
  await pressButton('Next');
  await act(() => jest.advanceTimersByTimeAsync(QUERY_CACHE_WRITE_DELAY_MS));
  await act(async () => services.network.setConnected(false));
  await restartApp('/sketch/sun');
  expect(await screen.findByText(SUN.strokes[2].hint)).toBeOnTheScreen();
});

test('undo brings back a drawing that “Draw it again” cleared', async () => {
  const { services } = await renderSunLesson(formatPractice(6, [BRUSH_STROKE]));
  await pressButton('Draw it again');
  await pressButton('Undo');
  const savedText = await services.fileStore.readText(getPracticePath('child-1'));
  expect(savedText).toBe(formatPractice(0, [BRUSH_STROKE]));
});

test('a damaged practice file starts the lesson over', async () => {
  await renderSunLesson('{"version":1,"stepIn');
  expect(await screen.findByText(SUN.strokes[0].hint)).toBeOnTheScreen();
});

test('an unknown lesson leads to the list', async () => {
  await renderApp({ url: '/sketch/platypus' });
  await pressButton('See all lessons');
  expect(await screen.findByRole('button', { name: 'Smiling Sun' })).toBeOnTheScreen();
});

test('only the practice of a deleted child is erased', async () => {
  const paths = ['child-1', 'deleted-child'].map(getPracticePath);
  const { services } = await renderApp({
    url: '/sketch',
    prepare: ({ fileStore }) =>
      Promise.all(paths.map((path) => fileStore.writeFile(path, formatPractice(1)))),
  });
  await waitFor(() =>
    expect(paths.map((path) => services.fileStore.hasFile(path))).toEqual([true, false]),
  );
});
