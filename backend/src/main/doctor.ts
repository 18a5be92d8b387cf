import { existsSync } from 'node:fs';
import { describeReason } from '@reply-agent/contract';
import type { Config } from '../config.ts';
import type { Database } from '../db/database.ts';
import { connections, users } from '../db/schema/index.ts';
import { createVault } from '../instagram/vault.ts';
import { distPath } from '../paths.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { connectionHealth } from '../services/connection.service.ts';

const TIMEOUT_MS = 5000;

export interface Finding {
  subject: string;
  /** What to do, or null if all is well. */
  fix: string | null;
}

async function answers(url: string, headers: Record<string, string> = {}): Promise<string | null> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => null,
  );
  return response?.ok ? response.text() : null;
}

async function opensTokens(config: Config, db: Database): Promise<boolean> {
  const vault = createVault(config.secretKey);
  const stored = await db.orm.select().from(connections);
  try {
    return stored.every((connection) => vault.open(connection.sealedToken));
  } catch {
    return false;
  }
}

/** Checks the set-up. It calls only the operator's own addresses. */
export async function diagnose(config: Config, db: Database): Promise<Finding[]> {
  const { meta, llm, publicUrl } = config;
  const check = (subject: string, isWell: unknown, fix: string): Finding => ({
    subject,
    fix: isWell ? null : fix,
  });
  const challenge = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.verify_token': meta?.verifyToken ?? '',
    'hub.challenge': 'doctor',
  });
  const findings = [
    check('Web app', existsSync(distPath('web', 'index.html')), 'Run `npm run build`.'),
    check(
      'Meta app',
      meta,
      'Set META_APP_ID, META_APP_SECRET, META_CONFIG_ID and META_VERIFY_TOKEN.',
    ),
    check(
      'HTTPS',
      publicUrl.startsWith('https:'),
      'Set PUBLIC_URL to an https address: Meta accepts nothing else.',
    ),
    check(
      'Server',
      await answers(`${publicUrl}/api/health`),
      `Nothing answers at ${publicUrl}. Start the server, or correct PUBLIC_URL or the proxy.`,
    ),
    check(
      'Webhook verification',
      meta && (await answers(`${publicUrl}/api/webhooks/instagram?${challenge}`)) === 'doctor',
      'The running server does not accept META_VERIFY_TOKEN. Restart it with these settings.',
    ),
    check(
      'Secret key',
      await opensTokens(config, db),
      'SECRET_KEY is not the key that encrypted the stored tokens. Restore that key, or reconnect each account.',
    ),
    check(
      'Users',
      (await db.orm.$count(users)) > 0,
      'Open the sign-up link that the server prints, or run `reply-agent user add`.',
    ),
  ];
  if (llm)
    findings.push(
      check(
        'Model server',
        await answers(
          `${llm.baseUrl}/models`,
          llm.apiKey ? { authorization: `Bearer ${llm.apiKey}` } : {},
        ),
        'LLM_BASE_URL does not answer, so every draft is held for review.',
      ),
    );
  for (const account of await findAccounts(db.orm)) {
    const { problems } = connectionHealth(account, new Date());
    findings.push(
      check(
        `Account ${account.username}`,
        problems.length === 0,
        `${problems.map(describeReason).join('. ')}.`,
      ),
    );
  }
  return findings;
}
