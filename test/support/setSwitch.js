import { act, fireEvent, screen } from '@testing-library/react-native';

/** Finds the switch by label, because the library gives Android's native switch no role. */
export async function setSwitch(label, isOn) {
  const element = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(element, 'valueChange', isOn);
  });
}
