/** The steps from a hero to a chosen outline, for `StepProgress`. */
export const STEPS = { hero: 1, idea: 2, outline: 3 };
export const STEP_COUNT = Object.keys(STEPS).length;
