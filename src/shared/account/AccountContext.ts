import { createRequiredContext } from '../utils/createRequiredContext';
import type { Account } from './Account';

export const [AccountProvider, useAccount] =
  createRequiredContext<Account>('AccountProvider');
