import type { Server } from 'node:http';
import { attachBridge, type BridgeTarget } from '../../preview/bridge/attachBridge';
import { createViteConfig } from '../../preview/viteConfig';

/** Builds the phone page once and serves it, so that pages load fast and no edit reloads them. */
export async function servePhonePage(
  outputDirectory: string,
  port: number,
  findTarget: (sessionId: string) => BridgeTarget | undefined,
): Promise<{ baseUrl: string; close(): Promise<void> }> {
  const { build, preview } = await import('vite');
  await build(createViteConfig(outputDirectory, port));
  const server = await preview(createViteConfig(outputDirectory, port));
  attachBridge(server.httpServer as Server, findTarget);
  return { baseUrl: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}
