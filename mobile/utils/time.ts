import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { i18n } from '@/lib/i18n';

const MINUTE = 60_000;

/** A length of time in its largest unit, such as "18 s" or "2 h". */
export function shortSpan(ms: number): string {
  if (ms < MINUTE) return i18n.t('common.nS', { n: Math.max(0, Math.ceil(ms / 1000)) });
  if (ms < 60 * MINUTE) return i18n.t('time.nMin', { n: Math.floor(ms / MINUTE) });
  return ms < 48 * 60 * MINUTE
    ? i18n.t('time.nH', { n: Math.floor(ms / 60 / MINUTE) })
    : i18n.t('common.nDays', { n: Math.floor(ms / 24 / 60 / MINUTE) });
}

export function timeAgo(at: string, now: number): string {
  const ms = now - Date.parse(at);
  return ms < MINUTE ? i18n.t('time.justNow') : i18n.t('time.spanAgo', { span: shortSpan(ms) });
}

export function timeUntil(at: string, now: number): string {
  return shortSpan(Date.parse(at) - now);
}

/** A clock time, with its day unless that is today. */
export function clockTime(at: string): string {
  if (isTomorrow(at)) return i18n.t('time.timeTomorrow', { time: format(at, 'HH:mm') });
  return format(at, isToday(at) ? 'HH:mm' : 'd MMM, HH:mm');
}
