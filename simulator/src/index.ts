export type { AccountInfo } from './control/accounts.ts';
export { connectSimulator, type Controls, type RemoteControls } from './control/controls.ts';
export type { Push } from './push-relay.ts';
export { startSimulator, type Simulator } from './simulator.ts';
export type { CallKind, FaultType } from './world/faults.ts';
export { signWebhook } from './world/webhooks.ts';
export type { Delivery, Samples, SendRecord, SimulatorOptions } from './world/world.ts';
