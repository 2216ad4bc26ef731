import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

function getMetroHostname() {
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

// Babel replaces the variable with its value, and fails a release bundle without one.
export const apiBaseUrl = __DEV__
  ? `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`
  : process.env.FERNWELL_API_URL;
