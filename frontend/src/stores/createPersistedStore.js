import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a zustand store that is saved, unencrypted, in AsyncStorage under `name`. */
export function createPersistedStore(name, initialState) {
  const storage = createJSONStorage(() => AsyncStorage);
  return create(persist(() => initialState, { name: `salgak.${name}`, storage }));
}
