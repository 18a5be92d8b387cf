import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { Plan } from '@reply-agent/contract';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { OperatorError } from '../operator-error.ts';

export type Env = Record<string, string | undefined>;

const Address = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));
const Origin = Address.refine(
  (url) => new URL(url).pathname === '/',
  'must be an origin, without a path',
);
const Count = z.coerce.number().int().min(1);
const META_KEYS = [
  'META_APP_ID',
  'META_APP_SECRET',
  'META_CONFIG_ID',
  'META_VERIFY_TOKEN',
] as const;

const Settings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: Count.max(65_535).default(4000),
    PUBLIC_URL: Origin.optional(),
    TRUST_PROXY: z
      .union(
        [
          z
            .string()
            .regex(/^[1-9]$/)
            .transform(Number),
          z.stringbool().transform(Number),
        ],
        'must be on, off, or the number of proxies',
      )
      .default(0),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' })
      .optional(),
    SECRET_KEY: z
      .string()
      .regex(/^[\da-f]{64}$/i, 'must be 64 hex digits')
      .optional(),
    SIGNUP: z.enum(['open', 'closed']).default('closed'),
    DEFAULT_PLAN: Plan.default('free'),
    META_APP_ID: z.string().optional(),
    META_APP_SECRET: z.string().optional(),
    META_CONFIG_ID: z.string().optional(),
    META_VERIFY_TOKEN: z.string().optional(),
    META_GRAPH_URL: Origin.default('https://graph.facebook.com'),
    META_OAUTH_URL: Origin.default('https://www.facebook.com'),
    PUSH_URL: Origin.default('https://exp.host'),
    PUSH_ACCESS_TOKEN: z.string().optional(),
    PRIVATE_REPLIES_PER_HOUR: Count.default(750),
    PUBLIC_REPLIES_PER_HOUR: Count.default(300),
    LLM_BASE_URL: Address.optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
    IOS_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(/^([\da-f]{2}:){31}[\da-f]{2}$/i, 'must be 32 hex pairs joined by colons')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((env, check) => {
    const needs = (name: keyof typeof env, cause: keyof typeof env | undefined): void => {
      if (cause && env[cause] && !env[name])
        check.addIssue({ code: 'custom', path: [name], message: `is required with ${cause}` });
    };
    for (const name of META_KEYS)
      needs(
        name,
        META_KEYS.find((key) => env[key]),
      );
    needs('SECRET_KEY', 'DATABASE_URL');
    needs('LLM_MODEL', 'LLM_BASE_URL');
    needs('ANDROID_CERT_SHA256', 'ANDROID_PACKAGE');
  });

/** The environment over `.env`. An empty value counts as unset. */
export function readEnv(): Env {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return Object.fromEntries(
    Object.entries({ ...file, ...process.env }).filter(([, value]) => value !== ''),
  );
}

/** Whether nothing real is configured, so that `start` runs the demo. */
export function isUnconfigured(env: Env): boolean {
  return !env.DATABASE_URL && !Object.keys(env).some((name) => name.startsWith('META_'));
}

/** A random hex secret that is made on first use and then kept in the data folder. */
export function keptSecret(dataDir: string, name: string): string {
  const path = join(dataDir, name);
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${path}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${path}.new`, path);
  }
  return readFileSync(path, 'utf8').trim();
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || host.startsWith('127.');
}

function defaultUrl(host: string, port: number): string {
  // Passkeys need a name, so loopback and "every address" are reached as localhost.
  if (['127.0.0.1', '::1', '0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Checks the settings. A wrong one throws, by name. */
export function readConfig(source: Env): Config {
  const parsed = Settings.safeParse(source);
  if (!parsed.success)
    throw new OperatorError(
      parsed.error.issues
        .map((issue) => `Setting ${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  const env = parsed.data;
  const dataDir = resolve(env.DATA_DIR);
  const publicUrl = env.PUBLIC_URL ?? defaultUrl(env.HOST, env.PORT);
  const {
    META_APP_ID: appId,
    META_APP_SECRET: appSecret,
    META_CONFIG_ID: configId,
    META_VERIFY_TOKEN: verifyToken,
  } = env;
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl,
    dataDir,
    webOrigins: [publicUrl, `http://localhost:${env.PORT}`, `http://127.0.0.1:${env.PORT}`],
    trustedProxies: env.TRUST_PROXY,
    databaseUrl: env.DATABASE_URL ?? null,
    secretKey: Buffer.from(env.SECRET_KEY ?? keptSecret(dataDir, 'secret.key'), 'hex'),
    isSignupOpen: env.SIGNUP === 'open',
    defaultPlan: env.DEFAULT_PLAN,
    meta:
      appId && appSecret && configId && verifyToken
        ? {
            appId,
            appSecret,
            configId,
            verifyToken,
            graphUrl: env.META_GRAPH_URL,
            oauthUrl: env.META_OAUTH_URL,
          }
        : null,
    pushUrl: env.PUSH_URL,
    pushAccessToken: env.PUSH_ACCESS_TOKEN ?? null,
    privateRepliesPerHour: env.PRIVATE_REPLIES_PER_HOUR,
    publicRepliesPerHour: env.PUBLIC_REPLIES_PER_HOUR,
    llm:
      env.LLM_BASE_URL && env.LLM_MODEL
        ? { baseUrl: env.LLM_BASE_URL, model: env.LLM_MODEL, apiKey: env.LLM_API_KEY ?? null }
        : null,
    iosAppId: env.IOS_APP_ID ?? null,
    androidApp:
      env.ANDROID_PACKAGE && env.ANDROID_CERT_SHA256
        ? { packageName: env.ANDROID_PACKAGE, certSha256: env.ANDROID_CERT_SHA256 }
        : null,
    logLevel: env.LOG_LEVEL,
    simulatorUrl: null,
  };
}
