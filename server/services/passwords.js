import { isWithinPasswordLimit } from '@hoofspoor/shared/accounts.js';
import bcrypt from 'bcrypt';

export const createPasswords = ({ config }) => {
  const hashPassword = password => bcrypt.hash(password, config.bcryptCost);

  /** Takes equally long without a `passwordHash`, to hide unknown accounts. */
  const verifyPassword = async (password, passwordHash) => {
    if (!isWithinPasswordLimit(password)) {
      return false;
    }
    if (!passwordHash) {
      await hashPassword(password);
      return false;
    }
    return bcrypt.compare(password, passwordHash);
  };

  return { hashPassword, verifyPassword };
};
