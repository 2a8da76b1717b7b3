import {
  createChanges,
  createCreation,
  createCreationRoutes,
  GRID_PAGE,
} from '@test/creationFixtures';
import { createAccount } from '@test/fixtures';

import { pressButton, renderApp, solveParentGate } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { requestExportVersion } from '@/features/export/ExportDialogHost';

const generating = createCreation({ status: 'generating', pages: [] });
const failed = createCreation({ status: 'failed', pages: [], creditRefunded: true });

const openCreation = (creation, routes = {}) =>
  renderApp({
    url: `/creations/${creation.id}`,
    routes: { ...createCreationRoutes([creation]), ...routes },
  });

test('polling shows the finished page when there is no event stream', async () => {
  const { server } = await openCreation(generating);
  await screen.findByText('Drawing your page…');

  server.routes['GET /changes'] = createChanges([createCreation()]);

  expect(await screen.findByRole('button', { name: 'Color' })).toBeOnTheScreen();
});

test('a server event shows the finished page before the next poll', async () => {
  const { readable, writable } = new TransformStream();
  const { server } = await openCreation(generating, {
    'GET /events': () => new Response(readable),
  });
  await screen.findByText('Drawing your page…');
  server.routes['GET /changes'] = createChanges([createCreation()]);

  await act(() => writable.getWriter().write(new TextEncoder().encode('data: {}\n\n')));

  expect(await screen.findByRole('button', { name: 'Color' }, { timeout: 500 })).toBeOnTheScreen();
});

test('a second Retry is sent only after its cost is confirmed', async () => {
  const { server } = await openCreation(
    { ...failed, isRetryFree: false },
    { 'POST /creations/{id}/retry': generating },
  );

  await pressButton('Retry');
  expect(server.listRequests('POST /creations/{id}/retry')).toHaveLength(0);
  await pressButton('Use 1 credit');

  await waitFor(() => expect(server.listRequests('POST /creations/{id}/retry')).toHaveLength(1));
});

test('Export PDF shares a named file only after the parent gate', async () => {
  const { services } = await openCreation(createCreation({ title: 'Letter B' }));

  await pressButton('Export PDF');
  expect(services.printer.sharePdf).not.toHaveBeenCalled();
  await solveParentGate();

  await waitFor(() =>
    expect(services.printer.sharePdf).toHaveBeenCalledWith(expect.anything(), 'Letter B.pdf'),
  );
});

test('a failed export says so', async () => {
  const { services } = await openCreation(createCreation());
  services.printer.printDocument.mockRejectedValue(new Error('Rendering failed'));

  await pressButton('Print');
  await solveParentGate();

  expect(await screen.findByText(/couldn’t make the PDF/)).toBeOnTheScreen();
});

test('Regenerate explains a purged photo without a request', async () => {
  await openCreation(createCreation({ sourcePhotoId: null }));

  await pressButton('Regenerate');

  expect(await screen.findByRole('button', { name: 'Pick the photo again' })).toBeOnTheScreen();
});

async function openCreditOffer() {
  const app = await openCreation(createCreation(), {
    'GET /account': createAccount({ balances: { pageMonthly: 0 } }),
  });
  await pressButton('Regenerate');
  await screen.findByText('You have no page credits left');
  await pressButton('Make a new page');
  await screen.findByText('You’re out of pages');
  return app;
}

test('the Regenerate dialog does not cover Plan & Credits', async () => {
  await openCreditOffer();

  await pressButton('Get more pages');
  await solveParentGate();

  expect(screen).toHavePathname('/plan');
  expect(screen.queryByText('Draw it again')).toBeNull();
});

test('Android’s back button closes the topmost dialog after the one below it renders again', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { server } = await openCreditOffer();
  server.routes['GET /changes'] = createChanges([createCreation({ title: 'Renamed' })]);
  await screen.findByText(
    'Renamed',
    { includeHiddenElements: true },
    { timeout: 40_000, interval: 5000 },
  );

  const [, newestListener] = addListener.mock.lastCall;
  await act(async () => newestListener());

  expect(screen.queryByText('You’re out of pages')).toBeNull();
  expect(screen.getByText('Draw it again')).toBeOnTheScreen();
});

test('a double tap on Color opens one canvas', async () => {
  await openCreation(createCreation());
  const colorButton = await screen.findByRole('button', { name: 'Color' });

  await act(async () => {
    fireEvent.press(colorButton);
    fireEvent.press(colorButton);
  });

  await screen.findByTestId('drawing-surface');
  expect(screen.getAllByTestId('drawing-surface', { includeHiddenElements: true })).toHaveLength(1);
});

test('an open export dialog does not reappear in the next session', async () => {
  const { restartApp } = await openCreation(createCreation());
  await screen.findByRole('button', { name: 'Color' });
  await act(async () => void requestExportVersion({ page: GRID_PAGE, operations: [] }));
  await screen.findByText('Blank or colored?');

  await restartApp();

  await screen.findByRole('button', { name: 'Settings', includeHiddenElements: true });
  expect(screen.queryByText('Blank or colored?')).toBeNull();
});
