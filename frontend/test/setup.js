import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { toMerged } from 'es-toolkit';
import { create } from 'zustand';
import { queryClient } from '../src/services/queryClient';
import { finishSignInPrompt } from '../src/services/signInPrompt';
import { apiMock } from './apiMock';

// The spy records every store, so that each test can start from the initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return { ...zustand, create: jest.fn(zustand.create) };
});

function resetStores() {
  for (const { value: store } of create.mock.results) store.setState(store.getInitialState(), true);
}

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// Garbage collection timers would keep Jest from exiting.
queryClient.setDefaultOptions(
  toMerged(queryClient.getDefaultOptions(), {
    queries: { gcTime: Infinity, retryDelay: 0 },
    mutations: { gcTime: Infinity },
  }),
);

beforeEach(async () => {
  apiMock.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  resetStores();
  finishSignInPrompt();
  await AsyncStorage.clear();
});
