import { useRef, useState } from 'react';
import { AppError, hasErrorCode } from '../../../core/domain/errors/AppError';
import { QrFrameAssembler } from '../../../core/domain/import/qr/QrFrameAssembler';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useServices } from '../../hooks/useServices';
import { EMPTY_CLIPBOARD_TEXT } from '../../text/walletTexts';

export type ScanFailure =
  | { readonly kind: 'secret'; readonly isFromClipboard: boolean }
  | { readonly kind: 'error'; readonly error: ErrorText };

interface QrAssembly {
  /** In 0..1. Null until the first frame of an animated code. */
  readonly progress: number | null;
  readonly failure: ScanFailure | null;
  readonly addFrame: (frame: string) => void;
  readonly pasteText: () => Promise<void>;
  readonly restartScan: () => void;
}

/** Calls `onComplete` at most once. After a failure, frames are ignored until `restartScan`. */
export function useQrAssembly(onComplete: (text: string) => void): QrAssembly {
  const { clipboard } = useServices().device;
  // Null while frames are ignored. It is a ref because several frames can arrive between renders.
  const assembler = useRef<QrFrameAssembler | null>(new QrFrameAssembler());
  const isComplete = useRef(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<ScanFailure | null>(null);

  function restartScan(): void {
    assembler.current = new QrFrameAssembler();
    setProgress(null);
    setFailure(null);
  }

  function stopWithFailure(nextFailure: ScanFailure): void {
    assembler.current = null;
    setFailure(nextFailure);
  }

  function addText(text: string, isFromClipboard: boolean): void {
    if (assembler.current === null || isComplete.current) {
      return;
    }
    try {
      const result = assembler.current.addFrame(text);
      if (result.status === 'complete') {
        isComplete.current = true;
        onComplete(result.text);
      } else if (isFromClipboard) {
        throw new AppError('qr_incomplete', 'the pasted text is one part of a multi-part code');
      } else {
        setProgress(result.progress);
      }
    } catch (error) {
      stopWithFailure(
        hasErrorCode(error, 'secret_rejected')
          ? { kind: 'secret', isFromClipboard }
          : { kind: 'error', error: describeError(error) },
      );
    }
  }

  async function pasteText(): Promise<void> {
    restartScan();
    try {
      const text = await clipboard.readText();
      if (text.trim() === '') {
        stopWithFailure({ kind: 'error', error: EMPTY_CLIPBOARD_TEXT });
      } else {
        addText(text, true);
      }
    } catch (error) {
      stopWithFailure({ kind: 'error', error: describeError(error) });
    }
  }

  return { progress, failure, addFrame: frame => addText(frame, false), pasteText, restartScan };
}
