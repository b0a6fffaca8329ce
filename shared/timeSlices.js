// A task is a generator that yields wherever a long computation may pause.

const MAX_SLICE_MS = 40;

/** Runs `task` without pausing and returns its result. */
export const runToCompletion = task => {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
};

/** Resolves to the result of `task`. Touches and fixes are handled between slices. */
export const runInTimeSlices = async task => {
  let sliceStartT = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartT >= MAX_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartT = Date.now();
    }
    step = task.next();
  }
  return step.value;
};
