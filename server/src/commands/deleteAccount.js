import { deleteAccountByNumber } from '../application/account/deletion.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('delete-account', async (context, phoneE164) => {
  if (!(await deleteAccountByNumber(context, phoneE164))) {
    throw new Error('No account has the number.');
  }
  return 'Deleted the account. Monitoring has stopped.';
});
