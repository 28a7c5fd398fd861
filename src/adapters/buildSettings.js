import { NativeModules } from 'react-native';

const getConstants = () => NativeModules.StillwellBuildSettings.getConstants();

/** Returns the STILLWELL_API_URL setting of the Gradle or Xcode build. */
export const getApiUrl = () => getConstants().apiUrl;

export const getAppVersion = () => getConstants().appVersion;
