import { NativeModules } from 'react-native';

/** Returns the STILLWELL_API_URL setting of the Gradle or Xcode build. */
export const getApiUrl = () =>
  NativeModules.StillwellBuildSettings.getConstants().apiUrl;
