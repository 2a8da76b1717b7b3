import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createErrorResponse } from '@test/fakeServer';
import { ACCOUNT_ID, createAccount } from '@test/fixtures';
import { pressButton, renderApp } from '@test/renderApp';

const SIGN_IN_ROUTES = {
  'POST /auth/request': undefined,
  'POST /auth/verify': { token: 'new-token', account: createAccount() },
};

async function requestCode(email = 'parent@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Parent’s e-mail'), email);
  await pressButton('Send my code');
}

async function enterCode(code) {
  const input = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(input, code));
}

test('a code pasted with spaces signs in', async () => {
  const { server } = await renderApp({ isSignedIn: false, routes: SIGN_IN_ROUTES });
  await requestCode();
  await enterCode(' 123 456 ');

  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/verify')[0].body.code).toBe('123456');
});

test('a rejected e-mail shows the error and keeps the text', async () => {
  await renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/request': () => createErrorResponse(400, 'invalidEmail') },
  });
  await requestCode('parent@');

  expect(await screen.findByRole('alert')).toHaveTextContent('invalidEmail');
  expect(screen.getByDisplayValue('parent@')).toBeOnTheScreen();
});

test('an unreachable server asks to try again', async () => {
  await renderApp({ isSignedIn: false, prepare: ({ network }) => network.setConnected(false) });
  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
});

test('a token that outlived a reinstall opens the sign-in screen', async () => {
  await renderApp({ isSignedIn: false, prepare: ({ tokenStore }) => tokenStore.setToken('old') });

  expect(await screen.findByLabelText('Parent’s e-mail')).toBeOnTheScreen();
});

describe('with a rejected token', () => {
  const FILE_PATH = `accounts/${ACCOUNT_ID}/note.txt`;

  const renderWithStatus = (statusRoute) =>
    renderApp({
      routes: {
        'GET /account': () => createErrorResponse(401, 'unauthorized'),
        'GET /accounts/{id}/status': statusRoute,
      },
      prepare: ({ fileStore }) => fileStore.writeFile(FILE_PATH, 'unsynced'),
    });

  test.each([
    ['still exists', { exists: true }],
    ['has an unknown status', () => createErrorResponse(404, 'notFound')],
  ])('an account that %s keeps its files', async (_, statusRoute) => {
    const { server, services } = await renderWithStatus(statusRoute);
    await waitFor(() => expect(server.listRequests('GET /accounts/{id}/status')).not.toEqual([]));

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
    expect(services.fileStore.hasFile(FILE_PATH)).toBe(true);
  });

  test('an account that was deleted on another device is erased from this one', async () => {
    const { services } = await renderWithStatus({ exists: false });

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(services.fileStore.listNames('accounts')).toEqual([]);
  });
});

test('a deleted account’s files are erased while another account is signed in', async () => {
  const { services } = await renderApp({
    routes: { 'GET /accounts/account-2/status': { exists: false } },
    prepare: ({ fileStore }) => fileStore.writeFile('accounts/account-2/note.txt', 'old'),
  });

  await waitFor(() => expect(services.fileStore.listNames('accounts/account-2')).toEqual([]));
  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
});

test('Home opens from the device after a cold start without a connection', async () => {
  const { services, restartApp } = await renderApp();
  await screen.findByText('Hi, Mia!');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await act(async () => services.network.setConnected(false));
  await restartApp();

  expect(await screen.findByText('Hi, Mia!')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
