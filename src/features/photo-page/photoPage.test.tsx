import { act, screen, waitFor } from 'expo-router/testing-library';

import { createCreation } from '@test/creationFixtures';
import { createErrorResponse } from '@test/fakeServer';
import { createAccount, createChild } from '@test/fixtures';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';

const PHOTO = { uri: 'http://server.test/picked.jpg', byteCount: 3_000_000 };

const createPreview = ({ body }, warnings = []) => ({
  imageUri: 'data:image/png;base64,',
  width: 700,
  height: 980,
  seed: body.seed,
  detectedSubject: 'person',
  warnings,
});

async function renderPhotoPage({ routes, pickResult = { status: 'picked', photo: PHOTO } } = {}) {
  const app = await renderApp({
    routes: {
      'GET /picked.jpg': 'bytes',
      'PUT /photos': { id: 'photo-1', width: 1536, height: 1152 },
      'POST /photos/{id}/preview': (request) => createPreview(request),
      'POST /creations': createCreation({ status: 'pending', pages: [] }),
      ...routes,
    },
  });
  app.services.photoPicker.pickPhoto.mockResolvedValue(pickResult);
  await pressButton('Photo Page');
  return app;
}

async function openPreview() {
  await pressButton('Choose a photo');
  await pressButton('See the page');
}

async function pressCreate() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled());
  await pressButton('Create');
}

test('Create sends the settings of the last preview', async () => {
  const { server } = await renderPhotoPage();
  await openPreview();
  await pressButton('Detailed', 'radio');
  await pressCreate();

  const previewSettings = server.listRequests('POST /photos/{id}/preview').at(-1).body;
  expect(previewSettings.detailLevel).toBe('detailed');
  expect(server.listRequests('POST /creations')[0].body).toMatchObject(previewSettings);
  await waitFor(() => expect(screen).toHavePathname('/creations/creation-1'));
});

test('pressing Create again after a failure repeats the idempotency key', async () => {
  const { server } = await renderPhotoPage({
    routes: { 'POST /creations': () => createErrorResponse(503, 'unavailable') },
  });
  await openPreview();
  await pressCreate();
  await pressCreate();

  const keys = server
    .listRequests('POST /creations')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a photo cropped offline is uploaded when the connection returns', async () => {
  const { server, services } = await renderPhotoPage();
  await pressButton('Choose a photo');
  await act(async () => services.network.setConnected(false));
  await pressButton('See the page');
  expect(await screen.findByRole('button', { name: 'Create' })).toBeDisabled();

  await act(async () => services.network.setConnected(true));
  await waitFor(() => expect(server.listRequests('PUT /photos')).toHaveLength(1));
});

test('a dark photo gets a tip and can still be created', async () => {
  await renderPhotoPage({
    routes: { 'POST /photos/{id}/preview': (request) => createPreview(request, ['tooDark']) },
  });
  await openPreview();

  expect(await screen.findByText(/quite dark/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled();
});

test('a photo over 20 MB is refused with the reason', async () => {
  await renderPhotoPage({
    pickResult: { status: 'picked', photo: { ...PHOTO, byteCount: 21_000_000 } },
  });
  await pressButton('Choose a photo');

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test.each([
  [255, /at least 256 pixels/],
  [256, 'Crop your photo'],
])('a photo with a side of %i px shows %s', async (height, expectedText) => {
  const { services } = await renderPhotoPage();
  services.photoEditor.measurePhoto.mockResolvedValue({ width: 400, height });
  await pressButton('Choose a photo');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a denied camera links to the system settings', async () => {
  const { services } = await renderPhotoPage({ pickResult: { status: 'denied' } });
  await pressButton('Take a photo');
  await pressButton('Open settings');
  await solveParentGate();

  expect(services.links.openAppSettings).toHaveBeenCalled();
});

test('without a page credit, the picker stays closed and a pack is offered', async () => {
  const { services } = await renderPhotoPage({
    routes: { 'GET /account': createAccount({ balances: { pageMonthly: 0 } }) },
  });
  await pressButton('Choose a photo');

  expect(await screen.findByText('You’re out of pages')).toBeOnTheScreen();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test('the photo and the selected child return after a restart while the camera was open', async () => {
  const children = [createChild(), createChild({ id: 'child-2', name: 'Leo' })];
  const { services, restartApp } = await renderPhotoPage({ routes: { 'GET /children': children } });
  await pressButton('Back');
  await pressButton('Switch to Leo');
  await pressButton('Photo Page');
  services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  services.photoPicker.getPendingResult.mockResolvedValue({ status: 'picked', photo: PHOTO });
  await pressButton('Take a photo');

  await restartApp();
  await pressButton('See the page');

  expect(await screen.findByText('A free preview for Leo')).toBeOnTheScreen();
});
