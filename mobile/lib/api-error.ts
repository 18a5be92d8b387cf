import type { Reason } from '@reply-agent/contract';
import { i18n } from '@/lib/i18n';

/** A call that failed. `reason` is the server's; without one the server was not reached. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly reason: Reason | null = null,
  ) {
    super(message);
  }
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.somethingWentWrongTry');
}

export function reasonOf(error: unknown): Reason | null {
  return error instanceof ApiError ? error.reason : null;
}
