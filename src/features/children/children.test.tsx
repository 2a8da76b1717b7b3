import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createErrorResponse } from '@test/fakeServer';
import { createAccount, createChild } from '@test/fixtures';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';

import { enterChildMode } from '@/features/parent-gate/gateStore';

const renderFirstChildForm = (routes) =>
  renderApp({ routes: { 'GET /children': [], 'POST /children': createChild(), ...routes } });

async function fillForm(name) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(/age 5$/, 'radio');
}

async function openProfile(routes) {
  const app = await renderApp({ routes });
  await pressButton('Edit Mia’s profile');
  await solveParentGate();
  return app;
}

test('the form appears only after consent', async () => {
  await renderFirstChildForm({
    'GET /account': createAccount({ consent: null }),
    'PUT /consent': createAccount(),
  });
  await screen.findByText('Your family stays private');
  expect(screen.queryByLabelText('Name')).toBeNull();

  await pressButton('I agree');
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('consent is behind the parent gate once a child has used the app', async () => {
  await renderApp({
    routes: { 'GET /children': [], 'GET /account': createAccount({ consent: null }) },
    prepare: enterChildMode,
  });
  await screen.findByText('Grown-ups only');
  expect(screen.queryByText('I agree', { includeHiddenElements: true })).toBeNull();

  await solveParentGate();
  expect(await screen.findByText('I agree')).toBeOnTheScreen();
});

test('a name of 31 characters is refused on the device', async () => {
  const { server } = await renderFirstChildForm();
  await fillForm('a'.repeat(31));
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 30/);
  expect(server.listRequests('POST /children')).toEqual([]);
});

test('a name is counted in code points', async () => {
  const { server } = await renderFirstChildForm();
  await fillForm('🦊'.repeat(30));
  await pressButton('Save');

  await waitFor(() => expect(server.listRequests('POST /children')).toHaveLength(1));
});

test('saving again after a character failed does not create the child twice', async () => {
  const { server } = await renderFirstChildForm({
    'POST /children/{id}/characters': () => createErrorResponse(503, 'unavailable'),
    'PUT /children/{id}': createChild(),
  });
  await fillForm('Mia');
  await pressButton('Add a character');
  fireEvent.changeText(await screen.findByLabelText('Character’s name'), 'Biscuit');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByText('unavailable');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRequests('POST /children/{id}/characters')).toHaveLength(2),
  );
  expect(server.listRequests('POST /children')).toHaveLength(1);
});

test('leaving with unsaved changes asks first', async () => {
  await renderFirstChildForm();
  await fillForm('Mia');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen();
});

test('a child who has turned 13 keeps their birth year', async () => {
  await openProfile({
    'GET /children': [createChild({ age: 13, birthYear: new Date().getUTCFullYear() - 13 })],
  });

  expect(await screen.findByRole('radio', { name: /age 13$/ })).toBeChecked();
});

test('deleting an edited profile returns to Home after one confirmation', async () => {
  const { server } = await openProfile({ 'DELETE /children/{id}': undefined });
  await fillForm('Mimi');
  await pressButton('Delete this profile');
  server.routes['GET /children'] = [];
  await pressButton('Delete everything');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(server.listRequests('DELETE /children/{id}')).toHaveLength(1);
});

describe('when Android destroys the app while the camera is open', () => {
  async function takePhotoAcrossRestart({ services, restartApp }) {
    const photo = { uri: 'file:///camera.jpg', byteCount: 3_000_000 };
    services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
    services.photoPicker.getPendingResult.mockResolvedValue({ status: 'picked', photo });
    await pressButton('Take a photo');
    await restartApp();
  }

  test('a new child’s typed form returns with the photo', async () => {
    const app = await renderFirstChildForm({ 'PUT /photos': { id: 'photo-1' } });
    await fillForm('Leo');

    await takePhotoAcrossRestart(app);
    await screen.findByRole('button', { name: 'Remove the photo' });
    await pressButton('Save');

    await waitFor(() =>
      expect(app.server.listRequests('POST /children')).toMatchObject([
        { body: { name: 'Leo', birthYear: createChild().birthYear, avatarPhotoId: 'photo-1' } },
      ]),
    );
  });

  test('an open character returns with the photo, over the edited profile', async () => {
    const app = await openProfile();
    await fillForm('Mimi');
    await pressButton('Add a character');
    fireEvent.changeText(await screen.findByLabelText('Character’s name'), 'Biscuit');

    await takePhotoAcrossRestart(app);
    await solveParentGate();
    await screen.findByText('Draw from this photo');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Biscuit' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mimi')).toBeOnTheScreen();
  });

  test('leaving the restored form asks first', async () => {
    const app = await renderFirstChildForm();
    await fillForm('Leo');
    await takePhotoAcrossRestart(app);

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
