import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { SampleWallet } from '../../dev/fakes/SampleWallet';
import { renderApp } from '../support/renderApp';
import { pressControls } from '../support/userActions';

export const SAVINGS = new SampleWallet('Savings');
export const ONBOARDING_TITLE = /See your bitcoin/;
export const LOCK_TITLE = 'Satglass is locked';

export function createFundedChain() {
  const chain = new FakeChain();
  chain.payAddress(SAVINGS.getAddress('receive', 0), 48_215_000);
  chain.mineBlocks(6);
  return chain;
}

export async function confirmWipe() {
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressControls('Wipe');
}

export function setAppStatus(app, status) {
  act(() => app.device.appLifecycle.setStatus(status));
}

export async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControls('Settings');
  await screen.findByText('About');
  return app;
}
