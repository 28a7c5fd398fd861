import { unblockNumber } from '../application/contacts/blockList.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('unblock-number', async (context, phoneE164) => {
  if (!(await unblockNumber(context, phoneE164))) {
    throw new Error('The number is not on the block list.');
  }
  return 'Unblocked the number. Users can add it as a contact again.';
});
