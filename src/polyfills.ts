// Globals that Hermes lacks. Entry points import this module before any other.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Buffer } from 'buffer';

const globals = globalThis as { Buffer?: unknown; TextDecoder?: unknown };

// @ngraveio/bc-ur uses Buffer without importing it.
globals.Buffer ??= Buffer;
// The CBOR decoder constructs a TextDecoder when it loads.
globals.TextDecoder ??= TextDecoder;
