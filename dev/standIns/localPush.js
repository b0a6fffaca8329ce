/** The `push` service without a vendor: it registers and never delivers. */
export const createLocalPush = () => ({
  register: async () => null,
  onMessage: () => () => {},
});
