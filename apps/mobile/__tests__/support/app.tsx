import path from 'node:path';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { firstScreenDrawn } from '@/shared/lib/device/firstScreen';
import { beginSession } from '@/shared/lib/session/state';
import { stopApp } from '@/shared/lib/start';

import { DEMO_CODE } from '../../../../e2e/support/sessions';
import type { Demo } from './demo';
import { networkState } from './nativeModules';
import { phone } from './phone';

let app;

export function closeApp() {
  app?.unmount();
  app = undefined;
  stopApp();
  firstScreenDrawn.setState(false);
}

/** Starts the real app, routes and all. A second call is a kill and a restart: only storage carries over. */
export function openApp({ url }: { url?: string }, initialUrl = '/') {
  closeApp();
  phone.apiUrl = url;
  // Not renderRouter: it turns fake timers on, and a real server cannot wait for them.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  app = render(
    <ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location={initialUrl} />,
  );
}

export const currentPath = () => store.getRouteInfo().pathname;

/** Starts the app as a customer who signed in earlier. */
export async function openAppAs(demo: Demo, identifier: string, initialUrl = '/') {
  const session = await demo.session(identifier);
  closeApp();
  beginSession(session);
  openApp(demo, initialUrl);
}

export const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** Signs in through the screens, starting from Sign-in. */
export async function signIn(identifier: string) {
  fireEvent.changeText(await screen.findByLabelText('Customer ID, mobile or e-mail'), identifier);
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), DEMO_CODE);
  // Not toBeNull, which prints the whole tree of fibres at each try that fails.
  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
}

const tell = (listeners, event) => act(() => [...listeners].forEach((listener) => listener(event)));

export function setOnline(online: boolean) {
  phone.online = online;
  tell(phone.listeners.network, networkState());
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  tell(phone.listeners.appState, state);
}

export function tapNotification({ content }) {
  phone.lastNotificationTap = { notification: { request: { content } } };
  tell(phone.listeners.tap, phone.lastNotificationTap);
}
