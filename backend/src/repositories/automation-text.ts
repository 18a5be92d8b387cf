import { sql } from 'drizzle-orm';

/** The current text of the query's `sends` row, or null if its automation is off or gone. */
export const automationText = sql<string | null>`case
  when sends.source = 'trigger' then (select case when sends.kind = 'public_reply' then t.public_reply else t.dm_text end
    from triggers t where t.id = sends.automation_id and t.active)
  when sends.source = 'live' then (select nullif(a.live_dm_text, '') from accounts a where a.id = sends.account_id and a.live_dm_enabled)
  when sends.source = 'broadcast' then (select b.text from broadcasts b where b.id = sends.automation_id and b.state = 'sending')
  when sends.source in ('flow', 'sequence') then (select step ->> 'text' from flows f, jsonb_array_elements(f.steps) step
    where f.id = sends.automation_id and f.active and step ->> 'id' = sends.step_id)
  end`;
