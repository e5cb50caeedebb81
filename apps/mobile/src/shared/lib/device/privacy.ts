import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Until the returned function is called. Android's way of doing it also blocks screenshots. */
export function hideFromAppSwitcher(): () => void {
  const onIos = Platform.OS === 'ios';
  void (onIos ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync());
  return () => void (onIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
}

export const hasPhoneLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for the phone's own fingerprint, face, PIN or pattern. */
export const passesPhoneLock = async (promptMessage: string): Promise<boolean> =>
  (await authenticateAsync({ promptMessage })).success;
