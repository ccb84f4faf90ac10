import { createOwnSource } from '../fakes/createOwnSource';

// The addresses that the app uses in the preview. The dev process maps them to its fakes, which
// listen on free loopback ports, so several previews can run at once.

export const OWN_SERVER_HOST = 'node.local';
export const PUBLIC_SERVER_HOST = 'electrum.example.com';
export const PLAIN_PORT = 50001;
export const TLS_PORT = 50002;
export const PROXY_ENDPOINT = { host: '127.0.0.1', port: 9050 };

export const OWN_SOURCE = createOwnSource({ host: OWN_SERVER_HOST, port: PLAIN_PORT });
