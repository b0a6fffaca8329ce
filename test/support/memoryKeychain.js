/** The `keychain` service, holding the `{token, user}` of `session` if given. */
export const createMemoryKeychain = session => {
  let secret = session ? JSON.stringify(session) : null;
  return {
    readSecret: async () => secret,
    writeSecret: async value => {
      secret = value;
    },
    clearSecret: async () => {
      secret = null;
    },
  };
};
