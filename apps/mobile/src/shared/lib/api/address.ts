import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build is served by the API itself; a phone build is given its address. */
export function serverAddress(): string {
  if (Platform.OS === 'web') return window.location.origin;
  // A development build's config is the one that it was compiled with, so Metro's address comes first.
  const given: unknown =
    (__DEV__ && process.env.EXPO_PUBLIC_METRO_API_URL) || Constants.expoConfig?.extra?.apiUrl;
  return typeof given === 'string' ? given.trim().replace(/\/+$/, '') : '';
}

/** Why this build must not talk to its server. Only a development build may use plain http. */
export function addressFault(): 'missing' | 'insecure' | null {
  if (Platform.OS === 'web') return null;
  const address = serverAddress();
  if (!address) return 'missing';
  return __DEV__ || /^https:\/\//i.test(address) ? null : 'insecure';
}
