import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `predicate` and resolves with its first truthy result. */
export const waitUntil = async (predicate, { timeoutMs = 20_000 } = {}) => {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await predicate();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`predicate was falsy for ${timeoutMs} ms: ${predicate}`);
};
