const FORBIDDEN_PATH_PATTERNS = [
  /^(dev|test)\//,
  /(^|\/)node_modules\/(bitcoinjs-lib|@signalapp\/sqlcipher|react-native-web)\//,
];

/** Returns those of `modulePaths`, relative to the project root, that must not reach a phone. */
export function findForbiddenModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter(modulePath =>
    FORBIDDEN_PATH_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
}
