import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useFeedCacheStore } from '../stores/feedCacheStore';
import { useThemeStore } from '../stores/themeStore';
import { apiClient } from './apiClient';
import { installAuthInterceptors } from './authInterceptors';
import { restoreSession } from './session';

const FONT_FILES = {
  ...Ionicons.font,
  'Pretendard-Regular': require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  'Pretendard-Bold': require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};

/** Loads what the first screen needs. A step that fails leaves its default and blocks nothing. */
export async function prepareApp(services) {
  apiClient.defaults.baseURL = services.apiUrl;
  installAuthInterceptors();
  await Promise.allSettled([
    loadAsync(FONT_FILES),
    restoreSession(services.tokenStore),
    useThemeStore.persist.rehydrate(),
    useFeedCacheStore.persist.rehydrate(),
  ]);
}
