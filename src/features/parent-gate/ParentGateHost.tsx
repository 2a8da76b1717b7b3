import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

import { Dialog } from '@/core/ui/Dialog';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';

import { answerGateRequest, endGateSession, useGateStore } from './gateStore';
import { Keypad } from './Keypad';
import { createGateQuestion } from './question';

const MAX_ANSWER_LENGTH = 3;

function GateForm() {
  const [question, setQuestion] = useState(() => createGateQuestion());
  const [digits, setDigits] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function checkAnswer() {
    if (digits === '') return;
    if (Number(digits) === question.answer) return answerGateRequest(true);
    setQuestion(createGateQuestion(question.answer));
    setDigits('');
    setHasFailed(true);
  }

  return (
    <View className="gap-3">
      <View>
        <Text variant="caption" color={hasFailed ? 'error' : 'muted'} className="text-center">
          {hasFailed ? 'Not quite. Here’s a new one.' : 'Answer this to keep going.'}
        </Text>
        <Text variant="heading" aria-live="polite" className="text-center">
          {question.text}
        </Text>
      </View>
      <View className="min-h-[52px] min-w-32 justify-center self-center rounded-card border-control border-input-border bg-white px-4">
        <Text
          variant="display"
          color={digits ? 'ink' : 'muted'}
          aria-label={`Your answer: ${digits || 'empty'}`}
          className="text-center"
        >
          {digits || '?'}
        </Text>
      </View>
      <Keypad
        onDigit={(digit) => setDigits((current) => (current + digit).slice(0, MAX_ANSWER_LENGTH))}
        onDelete={() => setDigits((current) => current.slice(0, -1))}
        onSubmit={checkAnswer}
      />
    </View>
  );
}

const cancelRequest = () => answerGateRequest(false);

/** Shows the question whenever requireParent is waiting for an answer. */
export function ParentGateHost() {
  const isRequested = useGateStore((state) => state.resolveRequest !== null);
  const { height, hasLargeText } = useLayout();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') endGateSession();
    });
    return () => {
      subscription.remove();
      cancelRequest();
      endGateSession();
    };
  }, []);

  if (!isRequested) return null;
  return (
    <Dialog
      title="Grown-ups only"
      artwork={height > 700 && !hasLargeText ? 'lock' : undefined}
      onClose={cancelRequest}
    >
      <GateForm />
    </Dialog>
  );
}
