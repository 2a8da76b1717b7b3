import { createCreation, createCreationRoutes } from '@test/creationFixtures';
import { createChild } from '@test/fixtures';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ColoringStore } from '@/features/creations/storage/ColoringStore';

import { DrawingSurface } from './surface/DrawingSurface';
import { AUTOSAVE_INTERVAL_MS } from './useAutosave';

const FILL = { kind: 'fill', region: 0, color: '#FF0000' };

async function openCanvas({ age = 5 } = {}) {
  const routes = {
    ...createCreationRoutes([createCreation()]),
    'GET /children': [createChild({ age })],
  };
  const app = await renderApp({ url: '/creations/creation-1', routes });
  await pressButton('Color');
  await screen.findByTestId('drawing-surface');
  const listUploadedOperations = () =>
    app.server.listRequests('PUT /coloring/{id}').map(({ body }) => body.state.operations);
  return { ...app, listUploadedOperations };
}

const getSurfaceProps = () => screen.UNSAFE_getByType(DrawingSurface).props;
const applyOperation = (operation) => act(async () => getSurfaceProps().onOperation(operation));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test.each([
  { age: 4, isChecked: true },
  { age: 5, isChecked: false },
])('staying inside the lines starts as $isChecked at age $age', async ({ age, isChecked }) => {
  await openCanvas({ age });

  expect(
    screen.getByRole('switch', { name: 'Stay inside the lines', checked: isChecked }),
  ).toBeOnTheScreen();
});

test('choosing a color ends erasing and returns to the previous tool', async () => {
  await openCanvas();
  await pressButton('Brush', 'radio');
  await pressButton('Eraser', 'radio');

  await pressButton('Grape', 'radio');

  expect(getSurfaceProps().tool).toMatchObject({ kind: 'brush', color: '#8345CF' });
});

test('saves a change after 10 s, and only once', async () => {
  const { listUploadedOperations } = await openCanvas();
  await applyOperation(FILL);

  await advanceTime(AUTOSAVE_INTERVAL_MS);
  expect(listUploadedOperations()).toEqual([[FILL]]);
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  expect(listUploadedOperations()).toHaveLength(1);
});

test('saves when the app leaves the foreground', async () => {
  const { listUploadedOperations } = await openCanvas();
  await applyOperation(FILL);

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await advanceTime(100);

  expect(listUploadedOperations()).toEqual([[FILL]]);
});

test('an offline change is back on the canvas after a restart', async () => {
  const { services, restartApp } = await openCanvas();
  await act(async () => services.network.setConnected(false));
  await applyOperation(FILL);
  await advanceTime(AUTOSAVE_INTERVAL_MS);

  await restartApp('/color/creation-1');

  await waitFor(() => expect(getSurfaceProps().operations).toEqual([FILL]));
});

test('the system’s back action leaves the canvas only through the parent gate', async () => {
  await openCanvas();

  await act(async () => router.back());
  expect(screen).toHavePathname('/color/creation-1');
  await solveParentGate();

  expect(screen).toHavePathname('/creations/creation-1');
});

test('leaving without drawing uploads nothing', async () => {
  const { listUploadedOperations } = await openCanvas();

  await pressButton('Done coloring');
  await solveParentGate();
  await advanceTime(AUTOSAVE_INTERVAL_MS);

  expect(listUploadedOperations()).toEqual([]);
});

test('a failed save warns before leaving', async () => {
  await openCanvas();
  await applyOperation(FILL);
  const saveEdit = jest
    .spyOn(ColoringStore.prototype, 'saveEdit')
    .mockRejectedValue(new Error('No space left'));

  await pressButton('Done coloring');
  await solveParentGate();

  expect(await screen.findByText('The coloring isn’t saved')).toBeOnTheScreen();
  saveEdit.mockRestore();
});

test('coloring the last region celebrates', async () => {
  await openCanvas();

  for (const region of [0, 1, 2, 3]) await applyOperation({ ...FILL, region });

  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
});
