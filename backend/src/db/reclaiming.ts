import type { Pool, PoolClient } from 'pg';

/**
 * The pool as Socket.IO's adapter should see it. The adapter never gives back a connection that has
 * died, so each restart of PostgreSQL would cost the pool one for good.
 */
export function reclaiming(pool: Pool): Pool {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    const { release } = client;
    let isReleased = false;
    client.release = () => {
      // Destroyed and not reused, since it is still listening.
      if (!isReleased) release(true);
      isReleased = true;
    };
    return client.once('end', () => client.release());
  }
  // The adapter calls nothing else.
  return { connect, query: pool.query.bind(pool) } as Pool;
}
