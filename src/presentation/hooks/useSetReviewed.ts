import type { ReviewTarget } from '../../core/application/privacy/PrivacyReviewService';
import { showErrorToast, showToast } from '../components/base/toast';
import { useServices } from './useServices';

/** Returns a function that saves a review and reports the outcome in a toast. */
export function useSetReviewed(): (target: ReviewTarget, isReviewed: boolean) => void {
  const { privacyReview } = useServices();
  return (target, isReviewed) => {
    privacyReview
      .setReviewed(target, isReviewed)
      .then(() => showToast(isReviewed ? 'Moved to Reviewed' : 'Reopened'), showErrorToast);
  };
}
