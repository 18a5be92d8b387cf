import { text } from 'node:stream/consumers';
import { Email, NewPassword, Plan } from '@reply-agent/contract';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Config } from '../config.ts';
import { openDatabase, type Database } from '../db/database.ts';
import { users, type UserRow } from '../db/schema/index.ts';
import { OperatorError } from '../operator-error.ts';
import { Refusal } from '../refusal.ts';
import type { Stoppable } from '../repeat.ts';
import { userByEmail } from '../repositories/auth.repository.ts';
import { newSecret } from '../secrets.ts';
import { firstOwnerLink } from '../services/auth.service.ts';
import { hashPassword } from '../services/passwords.ts';
import { insertUser, replacePassword } from '../services/users.service.ts';
import { startApp } from './app.ts';
import { backup, restore } from './backup.ts';
import { diagnose } from './doctor.ts';
import { createLog } from './log.ts';
import { isUnconfigured, readConfig, readEnv } from './settings.ts';

const GENERATED_PASSWORD_CHARS = 20;

function stopOnSignal(running: Stoppable): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void (stopping ??= running.stop().then(() => process.exit(0))));
}

async function serve(): Promise<void> {
  const app = await startApp(readConfig(readEnv()));
  stopOnSignal(app);
  console.log(`Reply Agent is running at ${app.ctx.config.publicUrl}`);
  const link = await firstOwnerLink(app.ctx);
  if (link) console.log(`Create the first owner within an hour: ${link}`);
}

async function start(): Promise<void> {
  const env = readEnv();
  if (!isUnconfigured(env)) return serve();
  const { startDemo } = await import('./demo/index.ts');
  stopOnSignal(await startDemo(env));
}

async function withDatabase(
  work: (db: Database, config: Config) => Promise<void>,
  canBeGuest = true,
): Promise<void> {
  const config = readConfig(readEnv());
  const db = await openDatabase(config, createLog('error'), { canBeGuest }).catch(
    (error: unknown) => {
      throw error instanceof OperatorError
        ? error
        : new OperatorError(
            `Cannot open the database. Check DATABASE_URL or DATA_DIR. (${String(error)})`,
          );
    },
  );
  await work(db, config).finally(() => db.close());
}

function parsed<T>(shape: z.ZodType<T>, value: string): T {
  const result = shape.safeParse(value);
  if (!result.success) throw new OperatorError(result.error.issues[0]?.message);
  return result.data;
}

async function userNamed(db: Database, email: string): Promise<UserRow> {
  const user = await userByEmail(db.orm, parsed(Email, email));
  if (!user) throw new OperatorError(`No user has the email ${email}.`);
  return user;
}

/** Sets a password: the one on standard input, or a new one, which is then printed. */
async function withPassword(
  options: { passwordStdin?: boolean },
  save: (db: Database, password: string) => Promise<unknown>,
): Promise<void> {
  const password = options.passwordStdin
    ? parsed(NewPassword, (await text(process.stdin)).replace(/\r?\n$/, ''))
    : newSecret().slice(0, GENERATED_PASSWORD_CHARS);
  await withDatabase(async (db) => void (await save(db, password)));
  console.log(options.passwordStdin ? 'Done.' : `Password: ${password}`);
}

const STDIN = [
  '--password-stdin',
  'read the password from standard input instead of making one',
] as const;
const program = new Command('reply-agent').description(
  'Answers Instagram comments and DMs, supervised from your phone.',
);
program
  .command('start')
  .description('run the server; with no META_* or DATABASE_URL set, run the demo')
  .action(start);
program.command('serve').description('run the server, never the demo').action(serve);

const user = program.command('user').description('manage users');
user
  .command('add <email>')
  .description('add a user')
  .option('--plan <plan>', 'free or pro', 'pro')
  .option(...STDIN)
  .action((email: string, options: { plan: string; passwordStdin?: boolean }) =>
    withPassword(options, async (db, password) =>
      insertUser(
        db.orm,
        {
          email: parsed(Email, email),
          plan: parsed(Plan, options.plan),
          passwordHash: await hashPassword(password),
        },
        new Date(),
      ),
    ),
  );
user
  .command('plan <email> <plan>')
  .description('set a user’s plan: free or pro')
  .action((email: string, plan: string) =>
    withDatabase(async (db) => {
      await db.orm
        .update(users)
        .set({ plan: parsed(Plan, plan) })
        .where(eq(users.id, (await userNamed(db, email)).id));
      console.log(`${email} is on ${plan}.`);
    }),
  );
user
  .command('password <email>')
  .description('set a new password and end the user’s sessions')
  .option(...STDIN)
  .action((email: string, options: { passwordStdin?: boolean }) =>
    withPassword(options, async (db, password) =>
      replacePassword(db.orm, (await userNamed(db, email)).id, password),
    ),
  );

program
  .command('doctor')
  .description('check the set-up and say what to fix')
  .action(() =>
    withDatabase(async (db, config) => {
      const findings = await diagnose(config, db);
      console.log(
        [
          'ok   Settings',
          'ok   Database',
          ...findings.map(({ subject, fix }) =>
            fix ? `FIX  ${subject}: ${fix}` : `ok   ${subject}`,
          ),
        ].join('\n'),
      );
      if (findings.some(({ fix }) => fix)) process.exitCode = 1;
    }),
  );
program
  .command('backup <file>')
  .description('write everything but the secret key to a file')
  .action((file: string) =>
    withDatabase(async (db) => {
      await backup(db, file);
      console.log(
        `Wrote ${file}. Keep SECRET_KEY (or secret.key in DATA_DIR) too: the Instagram tokens need it.`,
      );
    }),
  );
program
  .command('restore <file>')
  .description('load a backup into an empty database, with the server stopped')
  .action((file: string) =>
    withDatabase(async (db) => {
      await restore(db, file, new Date());
      console.log(
        'Restored. Every account is switched off, and what was waiting is marked unconfirmed.',
      );
    }, false),
  );

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exit(1);
});
