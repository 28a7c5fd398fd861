import { Share } from 'react-native';

export const createShareSheet = () => ({
  shareText: text => Share.share({ message: text }),
});
