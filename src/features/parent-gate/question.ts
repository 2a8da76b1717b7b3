import { getRandomValues } from 'expo-crypto';

const UNIT_WORDS = ['', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TENS_WORDS = ['twenty', 'thirty', 'forty'];

export interface GateQuestion {
  text: string;
  answer: number;
}

/** An integer from `minimum` to `maximum`, both included. */
function getRandomInteger(minimum: number, maximum: number): number {
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return minimum + (value % (maximum - minimum + 1));
}

/** A two-digit number times a one-digit number, in words, with another answer than the last one. */
export function createGateQuestion(previousAnswer?: number): GateQuestion {
  const tens = getRandomInteger(2, 4);
  const units = getRandomInteger(2, 9);
  const multiplier = getRandomInteger(3, 5);
  const answer = (tens * 10 + units) * multiplier;
  if (answer === previousAnswer) return createGateQuestion(previousAnswer);
  const multiplicandWords = `${TENS_WORDS[tens - 2]}-${UNIT_WORDS[units]}`;
  return { text: `What is ${multiplicandWords} times ${UNIT_WORDS[multiplier]}?`, answer };
}
