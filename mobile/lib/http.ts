import { ErrorBody, Reason, routePath, routes, type RouteName } from '@reply-agent/contract';
import axios, { isAxiosError } from 'axios';
import { Platform } from 'react-native';
import { ApiError } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';
import { serverOrigin } from '@/store/session.store';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const DEVICE_NAME = Platform.select({
  ios: 'iPhone or iPad',
  android: 'Android',
  default: 'Web browser',
});

export interface HttpInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = ErrorBody.safeParse(response?.data).data?.error;
  if (response && refusal)
    return new ApiError(refusal.message, response.status, Reason.parse(refusal));
  const isSlow = isAxiosError(error) && error.code === 'ECONNABORTED';
  return new ApiError(
    isSlow ? i18n.t('common.serverTakingTooLong') : i18n.t('common.serverCannotReachedTry'),
  );
}

/** One request to the server. Tests put the stand-in here. */
export async function request(
  name: RouteName,
  { params, query, body }: HttpInput,
  token: string | null,
): Promise<unknown> {
  try {
    const response = await axios.request<unknown>({
      baseURL: `${serverOrigin()}/api`,
      url: routePath(name, params),
      method: routes[name].method,
      params: query,
      data: body ?? (routes[name].method === 'POST' ? {} : undefined),
      headers: { 'X-Device-Name': DEVICE_NAME, ...(token && { Authorization: `Bearer ${token}` }) },
      timeout: body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    });
    return response.data;
  } catch (error: unknown) {
    throw toApiError(error);
  }
}
