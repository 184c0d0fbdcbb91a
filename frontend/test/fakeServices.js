import { TextInput, View } from 'react-native';

export function createFakeServices(overrides) {
  return {
    apiUrl: 'http://127.0.0.1',
    PageViewer: View,
    openExternalUrl: jest.fn(),
    shareSheet: { shareText: jest.fn(async () => {}), shareView: jest.fn(async () => {}) },
    SheetTextInput: TextInput,
    ...overrides,
  };
}
