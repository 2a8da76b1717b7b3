import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { useConnectivityStore } from '@/core/connectivity/connectivityStore';
import { ServicesContext } from '@/core/services/services';
import { startSession, useSessionStore } from '@/core/session/sessionStore';
import { useGateStore } from '@/features/parent-gate/gateStore';

import { createTestServices } from './createTestServices';
import { createFakeServer } from './fakeServer';
import { ACCOUNT_ID, createDefaultRoutes } from './fixtures';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from './solveGateQuestion';

async function mountApp(services, url) {
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { wrapper, initialUrl: url });
  await act(async () => {});
}

/** Renders the real routes of a new installation, on a fake server. Timers are fake. */
export async function renderApp({
  url = '/',
  routes = {},
  services: overrides,
  isSignedIn = true,
  prepare,
} = {}) {
  useGateStore.setState(useGateStore.getInitialState());
  await AsyncStorage.clear();
  const server = createFakeServer({ ...createDefaultRoutes(), ...routes });
  const services = createTestServices(server.fetch, overrides);
  if (isSignedIn)
    await startSession(services.tokenStore, { accountId: ACCOUNT_ID, token: 'token' });
  await prepare?.(services);
  await mountApp(services, url);

  /** Starts the app again with the same files and storage. */
  async function restartApp(restartUrl = '/') {
    screen.unmount();
    await mountApp(services, restartUrl);
  }

  return { server, services, restartApp };
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function solveParentGate() {
  const question = await screen.findByText(GATE_QUESTION_PATTERN);
  for (const digit of solveGateQuestion(question.props.children)) await pressButton(digit);
  await pressButton('Check answer');
}
