import { findForbiddenModules } from '../../dev/bundle/forbiddenModules';

it.each([
  'dev/fakes/sampleKeys.ts',
  'test/support/renderApp.tsx',
  'node_modules/bitcoinjs-lib/src/cjs/index.cjs',
  'node_modules/other/node_modules/bitcoinjs-lib/src/cjs/index.cjs',
  'node_modules/@signalapp/sqlcipher/dist/index.cjs',
])('forbids %s in a release bundle', modulePath => {
  expect(findForbiddenModules(['index.js', modulePath])).toEqual([modulePath]);
});

it('allows the directories dev and test inside a package', () => {
  expect(findForbiddenModules(['node_modules/other/dev/index.js'])).toEqual([]);
});
