import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the one in front when a sheet repeats a screen's button. */
export async function pressByRole(role, name) {
  const elements = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(elements.at(-1));
  });
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

/** Sets a DateField to `YYYY-MM-DD`, or a TimeField to `HH:MM`. */
export async function pickDate(label, text) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Date picker', text);
}
