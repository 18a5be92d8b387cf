import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** A port that nothing listens on: the wished one if it is free. */
export async function freePort(wished = 0, host = '127.0.0.1'): Promise<number> {
  const probe = createServer().listen(wished, host);
  try {
    await once(probe, 'listening');
  } catch (error: unknown) {
    if (wished === 0) throw error;
    return freePort(0, host);
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
