import { screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}
