import { Share } from 'react-native';

import { createShareSheet } from '../../src/adapters/shareSheet.js';

test('opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await createShareSheet().shareText('You are my emergency contact.');
  expect(Share.share).toHaveBeenCalledWith({
    message: 'You are my emergency contact.',
  });
});
