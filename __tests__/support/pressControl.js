import {screen, userEvent} from '@testing-library/react-native';

/** Presses the control named `name`. Of several, the one in a sheet comes last. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  await userEvent.press(controls.at(-1));
}
