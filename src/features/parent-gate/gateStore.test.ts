import AsyncStorage from '@react-native-async-storage/async-storage';

import { solveGateQuestion } from '@test/solveGateQuestion';

import {
  answerGateRequest,
  endGateSession,
  enterChildMode,
  requireParent,
  requireParentInChildMode,
  restoreGateState,
  useGateStore,
} from './gateStore';
import { createGateQuestion } from './question';

function asksQuestion(guard) {
  void guard();
  return useGateStore.getState().resolveRequest !== null;
}

beforeEach(() => {
  jest.useFakeTimers();
  useGateStore.setState(useGateStore.getInitialState());
});

test('closing the gate refuses the action', async () => {
  const result = requireParent();
  answerGateRequest(false);
  expect(await result).toBe(false);
});

test('a solved gate stays open within two minutes', () => {
  answerGateRequest(true);
  jest.advanceTimersByTime(119_000);
  expect(asksQuestion(requireParent)).toBe(false);
});

test.each([
  ['two minutes pass', () => jest.advanceTimersByTime(120_000)],
  ['a child’s screen opens', enterChildMode],
  ['the session is ended', endGateSession],
])('the gate asks again after %s', (_description, endSession) => {
  answerGateRequest(true);
  endSession();
  expect(asksQuestion(requireParent)).toBe(true);
});

test('spending a credit needs no gate before a child’s screen has opened', () => {
  expect(asksQuestion(requireParentInChildMode)).toBe(false);
});

test('child mode survives a restart', async () => {
  enterChildMode();
  const storedState = await AsyncStorage.getItem('parentGate');
  useGateStore.setState(useGateStore.getInitialState());
  await AsyncStorage.setItem('parentGate', storedState);
  await restoreGateState();
  expect(asksQuestion(requireParentInChildMode)).toBe(true);
});

test('a question’s words give its answer', () => {
  for (let run = 0; run < 200; run++) {
    const { text, answer } = createGateQuestion();
    expect(solveGateQuestion(text).join('')).toBe(String(answer));
  }
});

test('the next question has another answer', () => {
  for (let run = 0; run < 500; run++) expect(createGateQuestion(96).answer).not.toBe(96);
});
