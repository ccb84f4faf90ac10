import type { Server } from 'node:http';
import { parseArgs } from 'node:util';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { attachBridge } from './bridge/attachBridge';
import { createPanelMethods } from './session/createPanelMethods';
import { PreviewSession } from './session/PreviewSession';
import { createViteConfig } from './viteConfig';

async function startPreview(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '5173' } } });
  const dataDirectory = createTemporaryDirectory('satglass-preview-');

  const session = await PreviewSession.start(dataDirectory, Date.now());
  const panelMethods = createPanelMethods(session);
  await panelMethods.restoreSampleWallets();

  const { createServer } = await import('vite');
  const vite = await createServer(createViteConfig(dataDirectory, Number(values.port)));
  const { device, bridgedDevices } = session;
  attachBridge(vite.httpServer as Server, () => ({ device, bridgedDevices, panelMethods }));
  await vite.listen();
  console.log(`Satglass preview: ${vite.resolvedUrls?.local[0]}`);
}

startPreview().catch(error => {
  console.error(error);
  process.exit(1);
});
