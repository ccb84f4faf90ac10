import { useState } from 'react';
import { AppError } from '../../../core/domain/errors/AppError';
import {
  readCertificateProblem,
  type CertificateProblem,
} from '../../../core/domain/source/certificateProblem';
import type { SourceConfig } from '../../../core/domain/source/types';
import { showErrorToast, showToast } from '../../components/base/toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { SourceTest } from './useSourceTest';

interface CertificateReview {
  readonly problem: CertificateProblem;
  /** Continues the action that met the certificate. */
  readonly onApproved: () => Promise<void>;
}

export interface SourceActions {
  readonly isSaving: boolean;
  /** Stays set while the dialog closes. */
  readonly reviewedProblem: CertificateProblem | null;
  readonly isReviewVisible: boolean;
  readonly testSource: (config: SourceConfig) => Promise<void>;
  readonly saveSource: (config: SourceConfig) => Promise<void>;
  /** Opens the review, and tests `config` after an approval. */
  readonly reviewCertificate: (problem: CertificateProblem, config: SourceConfig) => void;
  readonly approveCertificate: () => Promise<void>;
  readonly closeReview: () => void;
}

/** Test and Save, with the certificate review that either may need. No action rejects. */
export function useSourceActions(
  test: SourceTest,
  leaveScreen: () => Promise<void>,
): SourceActions {
  const { source, sync } = useServices();
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [review, setReview] = useState<CertificateReview | null>(null);
  const [isReviewVisible, setIsReviewVisible] = useState(false);

  function openReview(problem: CertificateProblem, onApproved: () => Promise<void>): void {
    setReview({ problem, onApproved });
    setIsReviewVisible(true);
  }

  function reviewCertificate(problem: CertificateProblem, config: SourceConfig): void {
    openReview(problem, () => testSource(config));
  }

  async function testSource(config: SourceConfig): Promise<void> {
    const outcome = await test.runTest(config);
    const problem = outcome?.status === 'failed' ? readCertificateProblem(outcome.error) : null;
    if (problem !== null) {
      reviewCertificate(problem, config);
    }
  }

  async function confirmAndLeave(): Promise<void> {
    showToast('Source saved');
    await leaveScreen();
  }

  /** A certificate that needs a review would otherwise first show as a failed sync. */
  async function checkCertificateAndLeave(config: SourceConfig): Promise<void> {
    const outcome = await test.runTest(config);
    if (outcome?.status === 'succeeded') {
      await confirmAndLeave();
    } else if (outcome !== null) {
      const problem = readCertificateProblem(outcome.error);
      if (problem === null) {
        showErrorToast(new AppError(outcome.error.code, 'the test failed', outcome.error.details));
        await leaveScreen();
      } else {
        openReview(problem, confirmAndLeave);
      }
    }
  }

  /** Saves before any connection is tried, so that an unreachable server can be saved too. */
  async function saveSource(config: SourceConfig): Promise<void> {
    const { state } = test;
    const isCertificateSettled =
      state.status === 'succeeded' ||
      (state.status === 'failed' && readCertificateProblem(state.error) === null);
    setIsSaving(true);
    try {
      await source.saveSource(config);
      if (config.useTls && isOnline && !isCertificateSettled) {
        await checkCertificateAndLeave(config);
      } else {
        await confirmAndLeave();
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  async function approveCertificate(): Promise<void> {
    setIsReviewVisible(false);
    if (review === null) {
      return;
    }
    const { endpoint, fingerprint, systemTrusted } = review.problem;
    try {
      await (systemTrusted
        ? source.approveSystemTrust(endpoint)
        : source.approveCertificate(endpoint, fingerprint));
      sync.syncAll().catch(showErrorToast);
      await review.onApproved();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    isSaving,
    reviewedProblem: review?.problem ?? null,
    isReviewVisible,
    testSource,
    saveSource,
    reviewCertificate,
    approveCertificate,
    closeReview: () => setIsReviewVisible(false),
  };
}
