import { blockNumber } from '../application/contacts/contactRemovals.js';
import { runNumberCommand } from './runNumberCommand.js';

runNumberCommand('block-number', async (context, phoneE164) => {
  const listCount = await blockNumber(context, phoneE164);
  return `Blocked the number. Contact lists that held it: ${listCount}.`;
});
