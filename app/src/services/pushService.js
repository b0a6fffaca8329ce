/**
 * Remote notifications, passed to `App` as `services.push`. It is optional:
 * every notice also arrives through sync. hooks/sync/usePushMessages.js consumes it.
 *
 * @typedef {object} PushService
 * @property {() => Promise<unknown>} register Registers this phone with the
 *   vendor. Called whenever an account is opened.
 * @property {(listener: (message: object) => void) => () => void} onMessage
 *   Subscribes to messages and returns the unsubscribe function.
 */

export {};
