import ipaddr from 'ipaddr.js';

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;
const DAY_S = 24 * HOUR_S;

const defineRule = (name, limit, windowS) => ({ name, limit, windowS });

// Limits per network are loose, because a whole yard shares one IP address.
// The strict limits are per account.
export const ACCOUNT_RATE_LIMITS = {
  signUpPerNetwork: defineRule('sign-up-network', 100, HOUR_S),
  signInPerClient: defineRule('sign-in-client', 10, 15 * MINUTE_S),
  signInPerNetwork: defineRule('sign-in-network', 300, 15 * MINUTE_S),
  signInPerEmail: defineRule('sign-in-email', 100, HOUR_S),
  passwordCheckPerUser: defineRule('password-check', 10, 15 * MINUTE_S),
  codeRequestPerEmail: defineRule('code-request', 5, HOUR_S),
  codeAttemptPerEmail: defineRule('code-attempt', 20, DAY_S),
  resetPerNetwork: defineRule('reset-network', 200, HOUR_S),
};

/** The IPv4 address, or the IPv6 /64, within which a client can pick freely. */
export const getNetworkKey = ({ ip }) => {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
};

// Narrowest first: a client that is already refused does not use up the
// allowance of its network or of the account.
const listSignInCounters = (request, email) => {
  const networkKey = getNetworkKey(request);
  return [
    [ACCOUNT_RATE_LIMITS.signInPerClient, `${networkKey} ${email}`],
    [ACCOUNT_RATE_LIMITS.signInPerNetwork, networkKey],
    [ACCOUNT_RATE_LIMITS.signInPerEmail, email],
  ];
};

/** Call before checking the password, so that parallel guesses all count. */
export const consumeSignInAttempt = async (rateLimits, request, email) => {
  for (const counter of listSignInCounters(request, email)) {
    await rateLimits.consume(...counter);
  }
};

/** Call after a successful sign-in, so that only failures count. */
export const refundSignInAttempt = (rateLimits, request, email) =>
  Promise.all(
    listSignInCounters(request, email).map(counter =>
      rateLimits.refund(...counter),
    ),
  );

/** Call after a password reset, which proves ownership of the account. */
export const clearSignInFailures = (rateLimits, request, email) => {
  const [clientCounter, , emailCounter] = listSignInCounters(request, email);
  return Promise.all([
    rateLimits.reset(...clientCounter),
    rateLimits.reset(...emailCounter),
  ]);
};
