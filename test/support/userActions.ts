import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from './renderApp';

export const KEY_FIELD_LABEL = 'Descriptor or extended public key';
export const SECRET_MESSAGE =
  'This looks like a secret key or recovery phrase. The app never accepts these.';

/** Presses the first enabled, visible control with each accessible name in turn. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const [control] = await screen.findAllByRole(/^(button|radio|tab|switch)$/, {
      name,
      disabled: false,
    });
    fireEvent.press(control);
  }
}

export async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
}

export function getFieldText(fieldLabel: string): string {
  return screen.getByLabelText(fieldLabel).props.value;
}

/** On Add Wallet, pastes `text` with the Paste button. */
export async function pasteKeyText(app: TestApp, text: string) {
  app.device.clipboard.text = text;
  await pressControls('Paste');
}

/** On Add Wallet, fills both fields and presses "Show addresses". */
export async function submitKeyText(label: string, keyText: string) {
  await typeText('Label', label);
  await typeText(KEY_FIELD_LABEL, keyText);
  await pressControls('Show addresses');
}

export function waitForRoute(app: TestApp, routeName: string) {
  return waitFor(() => expect(app.routeName).toBe(routeName));
}
