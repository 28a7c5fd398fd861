import { deleteAccountByNumber } from '../application/account/deletion.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('delete-account', async (context, phoneInput) => {
  if (!(await deleteAccountByNumber(context, phoneInput))) {
    throw new Error('No account has the number.');
  }
  return 'Deleted the account. Monitoring has stopped.';
});
