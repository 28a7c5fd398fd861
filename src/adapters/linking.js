import { Linking } from 'react-native';

/** Rejects if no installed app handles `url`. */
const openUrl = async url => {
  await Linking.openURL(url);
};

export const createLinking = () => ({
  openUrl,
  // The user confirms the call in the dialer, so no permission is needed.
  dialNumber: phoneE164 => openUrl(`tel:${phoneE164}`),
});
