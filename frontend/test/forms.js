import { fireEventAsync, screen } from '@testing-library/react-native';

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
