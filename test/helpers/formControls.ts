import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, isOn) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

/** Testing Library has no role or checked state for Android's switch, whose value prop is `on`. */
export async function expectSwitch(label, isOn) {
  await waitFor(() => {
    const { value, on } = screen.getByLabelText(label).props;
    expect(value ?? on).toBe(isOn);
  });
}
