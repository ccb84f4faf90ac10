import { join } from 'node:path';
import type { InlineConfig } from 'vite';

/** The libraries ship their own `.web` files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** `outputDirectory` holds Vite's cache and build, so that concurrent runs share nothing. */
export function createViteConfig(outputDirectory: string, port: number): InlineConfig {
  const listenOptions = { host: '127.0.0.1', port, strictPort: true };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: join(outputDirectory, 'cache'),
    logLevel: 'error',
    clearScreen: false,
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'process.env.NODE_ENV': '"development"',
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    server: listenOptions,
    preview: listenOptions,
    build: {
      outDir: join(outputDirectory, 'build'),
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: join(__dirname, 'phone.html'), moduleTypes: MODULE_TYPES },
    },
  };
}
