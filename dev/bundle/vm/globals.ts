/**
 * Supplies what the app has on a phone and the hermes-engine-cli VM lacks, and nothing else.
 * `TextDecoder` and `Buffer` stay undefined, as they are in React Native. Metro's own polyfills
 * define `console`.
 */
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { Buffer } from 'buffer';
import { clearTimeout, setTimeout } from './timers';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

function getElementAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

function settleAll(values: Iterable<unknown>): Promise<unknown[]> {
  return Promise.all(
    Array.from(values, pendingValue =>
      Promise.resolve(pendingValue).then(
        value => ({ status: 'fulfilled', value }),
        reason => ({ status: 'rejected', reason }),
      ),
    ),
  );
}

// Built into the Hermes version of React Native 0.86.
for (const prototype of [
  Array.prototype,
  String.prototype,
  Object.getPrototypeOf(Uint8Array.prototype),
]) {
  Object.defineProperty(prototype, 'at', { value: getElementAt, writable: true });
}
Object.assign(Promise, { allSettled: settleAll });
Object.assign(globalThis, {
  TextEncoder: class {
    encode(text = ''): Uint8Array {
      return new Uint8Array(Buffer.from(text, 'utf8'));
    }
  },
  atob: (text: string) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (text: string) => Buffer.from(text, 'latin1').toString('base64'),
});

// Installed by React Native's InitializeCore.
Object.assign(globalThis, {
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => {
    void Promise.resolve().then(callback);
  },
  setTimeout,
  clearTimeout,
  AbortController,
  AbortSignal,
});

// Installed by react-native-get-random-values. The VM has no secure source of entropy.
Object.assign(globalThis, {
  crypto: {
    getRandomValues: (bytes: Uint8Array) => {
      bytes.set(bytes.map(() => Math.floor(Math.random() * 256)));
      return bytes;
    },
  },
});

// The VM ignores an unhandled rejection, and exits with an error code on an exception.
HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id, error) => {
    throw error;
  },
});
