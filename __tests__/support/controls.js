import {screen, userEvent} from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', {name});
}

/** Presses the control named `name`. Of several, the one in a sheet comes last. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  await userEvent.press(controls.at(-1));
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
