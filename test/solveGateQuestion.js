const NUMBER_VALUES = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  twenty: 20,
  thirty: 30,
  forty: 40,
};

const GATE_QUESTION_PATTERN = /What is (\w+)-(\w+) times (\w+)\?/;

/** The digits of the answer to the parent gate's question. */
function solveGateQuestion(questionText) {
  const [tens, units, multiplier] = GATE_QUESTION_PATTERN.exec(questionText)
    .slice(1)
    .map((word) => NUMBER_VALUES[word]);
  return [...String((tens + units) * multiplier)];
}

module.exports = { GATE_QUESTION_PATTERN, solveGateQuestion };
