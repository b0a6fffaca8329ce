/**
 * Remote notifications, passed to `App` as `services.push`. It is optional:
 * every notice also arrives through sync.
 *
 * @typedef {object} PushService
 * @property {() => Promise<unknown>} register Registers this phone with the
 *   vendor. Called whenever an account is opened.
 * @property {(listener: (message: object) => void) => () => void} onMessage
 *   Subscribes to messages and returns the unsubscribe function.
 */

/** Registers `push` and subscribes `onMessage`. Returns the unsubscribe function. */
export const connectPushService = (push, { onMessage, onError }) => {
  push.register().catch(onError);
  return push.onMessage(onMessage);
};
