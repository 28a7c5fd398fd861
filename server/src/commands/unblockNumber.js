import { unblockNumber } from '../application/contacts/blockList.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('unblock-number', async (context, phoneInput) => {
  if (!(await unblockNumber(context, phoneInput))) {
    throw new Error('The number is not on the block list.');
  }
  return 'Unblocked the number. Users can add it as a contact again.';
});
