import './nativeModules';
import './network';

import { configure } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { reachable } from '@/shared/lib/api/connection';
import { queryClient } from '@/shared/lib/queries/client';
import { eraseSession } from '@/shared/lib/session/state';
import { openedFiles } from '@/shared/lib/storage/vault';

import { closeApp } from './app';
import { listen } from './nativeModules';
import { phone, resetPhone } from './phone';

configure({ asyncUtilTimeout: 20_000 });
// A timer that collects unused queries would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

AppState.addEventListener = (name, listener) =>
  listen(name === 'change' ? phone.listeners.appState : new Set(), listener);

// A real server answers when it likes, so React's warning about updates outside act() says nothing here.
const reportError = console.error;
console.error = (...details) => {
  if (!String(details[0]).includes('not wrapped in act(')) reportError(...details);
};

beforeEach(() => {
  AppState.currentState = 'active';
  reachable.setState(true);
});

afterEach(async () => {
  closeApp();
  jest.restoreAllMocks();
  await eraseSession();
  queryClient.clear();
  openedFiles.clear();
  resetPhone();
});
