import { createHmac } from 'node:crypto';
import { Pool } from 'undici';
import { z } from 'zod';
import { MINUTE, SECOND } from '../clock.ts';
import type { MetaConfig } from '../config.ts';
import { classify, GraphError } from './errors.ts';

export const GRAPH_VERSION = 'v27.0';
const TIMEOUT_MS = 15 * SECOND;
/** Errors that prove that the request never left. */
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

const ErrorAnswer = z.object({
  error: z.object({ code: z.number(), error_subcode: z.number().optional() }),
});
const Paging = z
  .object({
    next: z.string().optional(),
    cursors: z.object({ after: z.string().optional() }).optional(),
  })
  .optional();

export interface Call {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string>;
  body?: object;
}

function regainMs(header: unknown): number | null {
  const minutes = /"estimated_time_to_regain_access":\s*(\d+)/.exec(String(header))?.[1];
  return minutes ? Number(minutes) * MINUTE : null;
}

/** HTTP to the Graph API. Every failure is a `GraphError`, and nothing is retried here. */
export class Graph {
  private pool: Pool;

  constructor(readonly meta: MetaConfig) {
    // No cap on connections: a send that queued for one could leave after the kill switch had answered.
    this.pool = new Pool(meta.graphUrl, { headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  }

  async call<T>(
    shape: z.ZodType<T>,
    { method = 'GET', path, token, query, body }: Call,
  ): Promise<T> {
    const proof = token && createHmac('sha256', this.meta.appSecret).update(token).digest('hex');
    let status = 0;
    let usage: unknown;
    let answer: unknown;
    try {
      const response = await this.pool.request({
        method,
        path: `/${GRAPH_VERSION}/${path}?${new URLSearchParams({ ...query, ...(proof && { appsecret_proof: proof }) })}`,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body ? JSON.stringify(body) : null,
      });
      status = response.statusCode;
      usage = response.headers['x-business-use-case-usage'];
      answer = await response.body.json();
    } catch (error: unknown) {
      const isUnsent =
        error instanceof Error && 'code' in error && NEVER_CONNECTED.includes(String(error.code));
      if (isUnsent) throw new GraphError({ outcome: 'retry', reason: { code: 'unreachable' } });
    }
    const parsed = status === 200 ? shape.safeParse(answer) : null;
    if (parsed?.success) return parsed.data;
    throw new GraphError(
      classify(status, ErrorAnswer.safeParse(answer).data?.error, regainMs(usage)),
    );
  }

  /** Reads a list for up to `maxPages`, or until a page has an item that `isEnough` accepts. A page may be empty. */
  async list<T>(
    item: z.ZodType<T>,
    call: Call,
    maxPages: number,
    isEnough: (item: T) => boolean = () => false,
  ): Promise<T[]> {
    const found: T[] = [];
    let after: string | undefined;
    for (let page = 0; page < maxPages; page += 1) {
      const { data, paging } = await this.call(
        z.object({ data: z.array(z.unknown()), paging: Paging }),
        { ...call, query: { ...call.query, ...(after && { after }) } },
      );
      found.push(...data.flatMap((each) => item.safeParse(each).data ?? []));
      after = paging?.next && paging.cursors?.after;
      if (!after || found.some(isEnough)) break;
    }
    return found;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
