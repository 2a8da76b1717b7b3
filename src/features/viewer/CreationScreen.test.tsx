import { createChanges, createCreation, createCreationRoutes } from '@test/creationFixtures';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';
import { act, screen, waitFor } from 'expo-router/testing-library';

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
