import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control and presses it. Of several with that name, the last is in the topmost dialog. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls[controls.length - 1]);
}

/** Waits for the input with that label and replaces its text. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
