import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
