import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits until the button is enabled, because a press on a disabled button is ignored silently. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressButtons(user, ...names) {
  for (const name of names) await pressButton(user, name);
}

export async function chooseRadio(user, name) {
  await user.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Finds the switch by `label`, because Testing Library's role query matches only the iOS switch. */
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
