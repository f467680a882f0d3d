import { act, fireEvent, screen } from '@testing-library/react-native';

/** By default presses the last match, which is in front when a sheet repeats a screen's button. */
export async function pressByRole(role, name, { index = -1 } = {}) {
  const elements = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(elements.at(index));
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
