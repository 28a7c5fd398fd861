import { blockNumber } from '../application/contacts/contactRemovals.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('block-number', async (context, phoneInput) => {
  const listCount = await blockNumber(context, phoneInput);
  return `Blocked the number. Contact lists that held it: ${listCount}.`;
});
