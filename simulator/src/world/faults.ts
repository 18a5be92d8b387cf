import { EventEmitter, once } from 'node:events';
import { z } from 'zod';
import { SEND_KINDS } from './world.ts';

const LIST_KINDS = ['accounts', 'media', 'comments', 'conversations', 'messages'] as const;
const TOKEN_KINDS = [
  ...SEND_KINDS,
  ...LIST_KINDS,
  ...(['me', 'profile', 'subscription', 'person', 'live', 'hide', 'delete'] as const),
];
const CALL_KINDS = [...TOKEN_KINDS, 'exchange', 'debug_token'] as const;

/** The kinds of Graph call, by which a fault is aimed. */
export type CallKind = (typeof CALL_KINDS)[number];
type Occasion = CallKind | 'webhook' | 'message_webhook';

/** Each fault, and what it strikes when it is not aimed at a kind of call. */
const DEFAULT_TARGETS = {
  hang: CALL_KINDS,
  server_error: CALL_KINDS,
  bad_gateway: CALL_KINDS,
  cut: CALL_KINDS,
  error: CALL_KINDS,
  throttle: TOKEN_KINDS,
  dead_token: TOKEN_KINDS,
  policy_block: SEND_KINDS,
  early_echo: SEND_KINDS,
  empty_page: LIST_KINDS,
  numeric_user_id: ['exchange'],
  drop_webhook: ['webhook'],
  duplicate_webhook: ['webhook'],
  senderless_edit: ['message_webhook'],
} as const satisfies Record<string, readonly Occasion[]>;
export type FaultType = keyof typeof DEFAULT_TARGETS;

/** How a fault is asked for. */
export const faultSchema = z.strictObject({
  type: z.enum(Object.keys(DEFAULT_TARGETS) as FaultType[]),
  /** Every account unless given. */
  account: z.string().optional(),
  call: z.enum([...CALL_KINDS, 'send']).optional(),
  /** Until cleared unless given. */
  times: z.int().min(1).optional(),
  /** Whether it strikes before or after Instagram has done the work. */
  when: z.enum(['before', 'after']).default('before'),
  code: z.int().optional(),
  subcode: z.int().optional(),
  status: z.int().min(200).max(599).optional(),
  /** The wait that a throttle announces in its usage header. */
  minutes: z.int().min(0).default(15),
});

/** A fault in force. Its `account` is an id. */
export type Fault = z.output<typeof faultSchema> & { id: number; hits: number };

function targetsOf(fault: Fault): readonly Occasion[] {
  if (fault.call === undefined) return DEFAULT_TARGETS[fault.type];
  return fault.call === 'send' ? SEND_KINDS : [fault.call];
}

/** The faults in force, indexed by account, and the calls that they are holding. */
export class Faults {
  private readonly byId = new Map<number, Fault>();
  private readonly byAccount = new Map<string | undefined, Set<Fault>>();
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private lastId = 0;

  add(input: z.output<typeof faultSchema>): Fault {
    const fault = { ...input, id: ++this.lastId, hits: 0 };
    this.byId.set(fault.id, fault);
    this.byAccount.set(fault.account, (this.byAccount.get(fault.account) ?? new Set()).add(fault));
    return fault;
  }

  /** Ends the faults that match, and lets the calls they hold go on. */
  clear(filter: { id?: number; account?: string; type?: FaultType } = {}): void {
    for (const fault of this.byId.values()) {
      const { id = fault.id, account = fault.account, type = fault.type } = filter;
      if (id !== fault.id || account !== fault.account || type !== fault.type) continue;
      this.byId.delete(fault.id);
      this.byAccount.get(fault.account)?.delete(fault);
      this.changes.emit(`cleared ${fault.id}`);
    }
  }

  /** The faults with strikes left that apply to any of these accounts, oldest first. */
  active(accountIds: Iterable<string>): Fault[] {
    if (this.byId.size === 0) return [];
    return [undefined, ...accountIds]
      .flatMap((id) => [...(this.byAccount.get(id) ?? [])])
      .filter((fault) => fault.hits < (fault.times ?? Infinity))
      .sort((a, b) => a.id - b.id);
  }

  /** Spends one strike of the oldest fault that applies, so that faults can be queued in order. */
  take(occasion: Occasion, accountIds: Iterable<string>): Fault | undefined {
    const fault = this.active(accountIds).find((each) => targetsOf(each).includes(occasion));
    if (fault) {
      fault.hits += 1;
      this.changes.emit('hit');
    }
    return fault;
  }

  async untilCleared(fault: Fault): Promise<void> {
    if (this.byId.has(fault.id)) await once(this.changes, `cleared ${fault.id}`);
  }

  async untilHit(id: number, hits: number, signal: AbortSignal): Promise<void> {
    while ((this.byId.get(id)?.hits ?? 0) < hits) await once(this.changes, 'hit', { signal });
  }
}
