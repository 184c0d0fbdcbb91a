import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput, View } from 'react-native';
import { createPushGatewayMock } from './pushGatewayMock';

export function createFakeServices(overrides) {
  return {
    apiUrl: 'http://127.0.0.1',
    contactEmail: 'help@salgak.example',
    pushGateway: createPushGatewayMock(),
    PageViewer: View,
    openExternalUrl: jest.fn(),
    shareSheet: { shareText: jest.fn(async () => {}), shareView: jest.fn(async () => {}) },
    SheetTextInput: TextInput,
    tokenStore: AsyncStorage,
    ...overrides,
  };
}
