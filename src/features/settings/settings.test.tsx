import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createAccount } from '@test/fixtures';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';

async function openSettings(routes) {
  const app = await renderApp({ routes });
  await pressButton('Settings');
  await solveParentGate();
  return app;
}

test('closing the gate leaves Settings unseen', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Close');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(screen.queryByText('parent@example.com')).toBeNull();
});

test('a wrong answer gives a new question', async () => {
  await renderApp({ url: '/settings' });
  const firstQuestion = (await screen.findByText(/What is/)).props.children;
  await pressButton('1');
  await pressButton('Check answer');

  expect(screen.getByText(/What is/).props.children).not.toBe(firstQuestion);
});

test('the account cannot be deleted without the typed word', async () => {
  await openSettings();
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deleting the account removes its files and token from the device', async () => {
  const { services } = await openSettings({ 'DELETE /account': undefined });
  await services.fileStore.writeFile('accounts/account-1/page.json', '{}');
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');

  await screen.findByText('Your account was deleted.');
  expect(services.fileStore.listNames('accounts')).toEqual([]);
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('withdrawing consent removes the children and stays signed in', async () => {
  const accountWithoutConsent = createAccount({ consent: null });
  const { server } = await openSettings({ 'DELETE /consent': accountWithoutConsent });
  await pressButton('Withdraw consent');
  Object.assign(server.routes, { 'GET /children': [], 'GET /account': accountWithoutConsent });
  await pressButton('Withdraw and erase');

  await screen.findByText('Your children’s information was erased.');
  await waitFor(() => expect(screen.queryByText('Mia')).toBeNull());
  expect(await screen.findByText('parent@example.com')).toBeOnTheScreen();
});

test('the support link opens a mail to the server’s contact', async () => {
  const { services } = await openSettings();
  await pressButton('Contact support');

  expect(services.links.openUrl).toHaveBeenCalledWith('mailto:support@example.com');
});
