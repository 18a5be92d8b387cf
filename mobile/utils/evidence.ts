import { LIMITS, type SettingsEvidence } from '@reply-agent/contract';
import { i18n } from '@/lib/i18n';

function percent(part: number, whole: number): number {
  return Math.round((100 * part) / whole);
}

/** What the owner's own reviews say about a threshold. */
export function thresholdEvidence(reviews: SettingsEvidence['reviews'], threshold: number): string {
  const total = reviews.length;
  if (total < LIMITS.minReviewsForEvidence)
    return i18n.t('settings.tooFewReviewsJudge', { total, needed: LIMITS.minReviewsForEvidence });
  const posted = reviews.filter(({ canPost, confidence }) => canPost && confidence >= threshold);
  if (posted.length === 0) return i18n.t('settings.atThresholdNoneLast', { threshold, total });
  const unchanged = percent(
    posted.filter((review) => review.wasApprovedUnchanged).length,
    posted.length,
  );
  return i18n.t('settings.atThresholdShareLast', {
    threshold,
    total,
    unchanged,
    share: percent(posted.length, total),
  });
}

/** How many people a DM limit would have capped last week. */
export function limitEvidence(peaks: SettingsEvidence['dmPeaks'], limit: number): string {
  const count = peaks.filter(({ dms }) => dms > limit).reduce((sum, { people }) => sum + people, 0);
  return i18n.t('settings.wouldHaveCappedN', { count });
}
