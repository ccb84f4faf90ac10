import { EXPORTED_WALLETS } from '../../dev/fakes/sampleExports';
import { renderApp } from '../support/renderApp';

export const PREVIEW_HEADING = 'Do these match your wallet?';
export const { segwit } = EXPORTED_WALLETS;

export async function openAddWallet(options = {}) {
  const app = await renderApp(options);
  app.navigate('AddWallet');
  return app;
}
