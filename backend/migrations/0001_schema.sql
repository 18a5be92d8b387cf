CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"connection_id" uuid,
	"platform_account_id" text NOT NULL,
	"grant_ids" text[] NOT NULL,
	"username" text NOT NULL,
	"avatar_url" text,
	"status" text DEFAULT 'active' NOT NULL,
	"connected_at" timestamp (3) with time zone NOT NULL,
	"disconnected_at" timestamp (3) with time zone,
	"enabled" boolean DEFAULT true NOT NULL,
	"switch_version" integer DEFAULT 0 NOT NULL,
	"switched_at" timestamp (3) with time zone,
	"mode" text DEFAULT 'supervised' NOT NULL,
	"threshold" integer DEFAULT 70 NOT NULL,
	"reply_delay_sec" integer DEFAULT 30 NOT NULL,
	"dm_limit_per_person" integer DEFAULT 5 NOT NULL,
	"live_dm_enabled" boolean DEFAULT false NOT NULL,
	"live_dm_text" text DEFAULT '' NOT NULL,
	"notice_enabled" boolean DEFAULT true NOT NULL,
	"notice_text" text DEFAULT '(Automated reply. Write "human" to reach a person, or "stop" to opt out.)' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"block_reason" jsonb,
	"blocked_until" timestamp (3) with time zone,
	"private_budget_used" integer DEFAULT 0 NOT NULL,
	"public_budget_used" integer DEFAULT 0 NOT NULL,
	"private_budget_at" timestamp (3) with time zone,
	"public_budget_at" timestamp (3) with time zone,
	"last_webhook_at" timestamp (3) with time zone,
	"swept_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone,
	"is_subscribed" boolean DEFAULT false NOT NULL,
	"permissions" text[] DEFAULT '{}' NOT NULL,
	"event_seq" integer DEFAULT 0 NOT NULL,
	"knowledge_version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connect_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"state_hash" text NOT NULL,
	"code_hash" text,
	"return_url" text NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"sealed_grant" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "connect_attempts_stateHash_unique" UNIQUE("state_hash"),
	CONSTRAINT "connect_attempts_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"user_id" uuid NOT NULL,
	"device_hash" text NOT NULL,
	CONSTRAINT "known_devices_user_id_device_hash_pk" PRIMARY KEY("user_id","device_hash")
);
--> statement-breakpoint
CREATE TABLE "one_time_secrets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"plan" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"filter" jsonb NOT NULL,
	"text" text NOT NULL,
	"send_at" timestamp (3) with time zone,
	"state" text NOT NULL,
	"cursor" uuid,
	"unreachable" integer DEFAULT 0 NOT NULL,
	"wake_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "flow_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"flow_id" uuid NOT NULL,
	"subscriber_id" uuid NOT NULL,
	"done_steps" jsonb NOT NULL,
	"send_id" uuid,
	"awaiting_since" timestamp (3) with time zone,
	"wake_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"reason" jsonb
);
--> statement-breakpoint
CREATE TABLE "flows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"steps" jsonb NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "triggers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"keywords" text[] NOT NULL,
	"channel" text NOT NULL,
	"public_reply" text,
	"dm_text" text,
	"flow_id" uuid,
	"scope" text NOT NULL,
	"post_id" uuid,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"platform_post_id" text,
	"caption" text DEFAULT '' NOT NULL,
	"thumb_url" text,
	"permalink" text,
	"ad_media_ids" text[] DEFAULT '{}' NOT NULL,
	"state" text DEFAULT 'published' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"scheduled_for" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"subscriber_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"agent_text" text NOT NULL,
	"confidence" integer NOT NULL,
	"entry_id" text,
	"source" text,
	"caution" jsonb,
	"state" text NOT NULL,
	"version" integer NOT NULL,
	"held" jsonb,
	"held_reason" text,
	"reason" jsonb,
	"decision" text,
	"decided_at" timestamp (3) with time zone,
	"is_remembered" boolean DEFAULT false NOT NULL,
	"batch_id" uuid,
	"send_id" uuid,
	"urgency" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "drafts_itemId_unique" UNIQUE("item_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"account_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"subscriber_id" uuid,
	"reason" jsonb,
	"device" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_account_id_seq_pk" PRIMARY KEY("account_id","seq")
);
--> statement-breakpoint
CREATE TABLE "arrivals" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"payload" jsonb,
	"received_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "arrivals_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"subscriber_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"platform_id" text NOT NULL,
	"media_id" text,
	"thread_id" text,
	"text" text NOT NULL,
	"search_text" text,
	"attachment" text,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"sentiment" text NOT NULL,
	"purchase_intent" boolean NOT NULL,
	"flagged" boolean NOT NULL,
	"is_complaint" boolean NOT NULL,
	"is_question" boolean NOT NULL,
	"outcome" text NOT NULL,
	"reason" jsonb,
	"withdrawn" text,
	"hidden" boolean NOT NULL,
	"is_catch_up" boolean NOT NULL,
	"leased_until" timestamp (3) with time zone,
	"attempts" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sends" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"subscriber_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"item_id" uuid,
	"draft_id" uuid,
	"automation_id" uuid,
	"run_id" uuid,
	"step_id" text,
	"dedupe_key" text,
	"has_follow_up" boolean NOT NULL,
	"text" text NOT NULL,
	"search_text" text,
	"has_notice" boolean NOT NULL,
	"state" text NOT NULL,
	"reason" jsonb,
	"priority" smallint NOT NULL,
	"switch_version" integer NOT NULL,
	"attempts" integer NOT NULL,
	"was_unconfirmed" boolean NOT NULL,
	"was_resent" boolean NOT NULL,
	"platform_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"claimed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "subscribers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"platform_user_id" text NOT NULL,
	"username" text,
	"avatar_url" text,
	"source" text NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"email" text,
	"phone" text,
	"purchase_intent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_inbound_at" timestamp (3) with time zone,
	"last_message_at" timestamp (3) with time zone,
	"unread" integer DEFAULT 0 NOT NULL,
	"ai_paused" boolean DEFAULT false NOT NULL,
	"ai_paused_until" timestamp (3) with time zone,
	"opted_out" boolean DEFAULT false NOT NULL,
	"opt_changed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"ticket_id" text,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "push_states" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"told_seq" integer NOT NULL,
	"warned_until" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"unopened" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"origin_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"answer" text NOT NULL,
	"source" text NOT NULL,
	"only_under" text
);
--> statement-breakpoint
CREATE TABLE "knowledge_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"bytes" "bytea",
	"status" text NOT NULL,
	"reason" jsonb,
	"chunk_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phrasings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"origin_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"text" text NOT NULL,
	"wants_vector" boolean NOT NULL,
	"vector" "bytea",
	"model" text,
	"learned_from" uuid
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price" numeric(14, 3) NOT NULL,
	"currency" text NOT NULL,
	"image_url" text
);
--> statement-breakpoint
CREATE TABLE "voices" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"voice" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_attempts" ADD CONSTRAINT "connect_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flow_runs" ADD CONSTRAINT "flow_runs_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flows" ADD CONSTRAINT "flows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "triggers" ADD CONSTRAINT "triggers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrivals" ADD CONSTRAINT "arrivals_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sends" ADD CONSTRAINT "sends_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscribers" ADD CONSTRAINT "subscribers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_states" ADD CONSTRAINT "push_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "knowledge_files" ADD CONSTRAINT "knowledge_files_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrasings" ADD CONSTRAINT "phrasings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voices" ADD CONSTRAINT "voices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_owner" ON "accounts" USING btree ("platform_account_id") WHERE "accounts"."disconnected_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_of_user" ON "accounts" USING btree ("user_id","platform_account_id");--> statement-breakpoint
CREATE INDEX "broadcasts_due" ON "broadcasts" USING btree ("account_id","wake_at") WHERE "broadcasts"."wake_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "flow_runs_once" ON "flow_runs" USING btree ("flow_id","subscriber_id") WHERE "flow_runs"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "flow_runs_due" ON "flow_runs" USING btree ("account_id","wake_at") WHERE "flow_runs"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "flow_runs_of_person" ON "flow_runs" USING btree ("subscriber_id");--> statement-breakpoint
CREATE INDEX "triggers_in_order" ON "triggers" USING btree ("account_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_on_platform" ON "posts" USING btree ("account_id","platform_post_id");--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("account_id","published_at");--> statement-breakpoint
CREATE INDEX "drafts_by_state" ON "drafts" USING btree ("account_id","state","id");--> statement-breakpoint
CREATE INDEX "drafts_by_time" ON "drafts" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "drafts_open" ON "drafts" USING btree ("subscriber_id") WHERE "drafts"."state" in ('pending', 'approved', 'edited');--> statement-breakpoint
CREATE INDEX "drafts_expiring" ON "drafts" USING btree ("created_at") WHERE "drafts"."state" = 'pending' and "drafts"."source_type" = 'dm';--> statement-breakpoint
CREATE INDEX "drafts_decided" ON "drafts" USING btree ("account_id","decided_at") WHERE "drafts"."decision" is not null;--> statement-breakpoint
CREATE INDEX "arrivals_waiting" ON "arrivals" USING btree ("account_id","received_at") WHERE "arrivals"."payload" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "items_on_platform" ON "items" USING btree ("account_id","platform_id");--> statement-breakpoint
CREATE INDEX "items_by_time" ON "items" USING btree ("account_id","kind","at");--> statement-breakpoint
CREATE INDEX "items_of_person" ON "items" USING btree ("subscriber_id","at");--> statement-breakpoint
CREATE INDEX "items_of_thread" ON "items" USING btree ("thread_id") WHERE "items"."thread_id" <> "items"."platform_id";--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin (letter_pairs("search_text")) WHERE "items"."search_text" is not null;--> statement-breakpoint
CREATE INDEX "items_flagged" ON "items" USING btree ("account_id","id") WHERE "items"."flagged";--> statement-breakpoint
CREATE INDEX "items_drafting" ON "items" USING btree ("account_id","at") WHERE "items"."outcome" = 'drafting';--> statement-breakpoint
CREATE INDEX "items_missed" ON "items" USING btree ("account_id","at") WHERE "items"."reason" ->> 'code' = 'switched_off';--> statement-breakpoint
CREATE INDEX "sends_waiting" ON "sends" USING btree ("account_id","kind","priority","due_at","id") WHERE "sends"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "sends_unsettled" ON "sends" USING btree ("account_id","state") WHERE "sends"."state" in ('sending', 'unconfirmed', 'stopped');--> statement-breakpoint
CREATE INDEX "sends_expiring" ON "sends" USING btree ("expires_at") WHERE "sends"."state" in ('waiting', 'stopped') and "sends"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "sends_of_person" ON "sends" USING btree ("subscriber_id","created_at");--> statement-breakpoint
CREATE INDEX "sends_claimed_of_person" ON "sends" USING btree ("subscriber_id","claimed_at") WHERE "sends"."claimed_at" is not null;--> statement-breakpoint
CREATE INDEX "sends_claimed" ON "sends" USING btree ("account_id","kind","claimed_at") WHERE "sends"."claimed_at" is not null;--> statement-breakpoint
CREATE INDEX "sends_unproven" ON "sends" USING btree ("account_id") WHERE "sends"."was_unconfirmed" and "sends"."platform_id" is null;--> statement-breakpoint
CREATE INDEX "sends_on_platform" ON "sends" USING btree ("platform_id") WHERE "sends"."platform_id" is not null;--> statement-breakpoint
CREATE INDEX "sends_of_broadcast" ON "sends" USING btree ("automation_id") WHERE "sends"."source" = 'broadcast';--> statement-breakpoint
CREATE INDEX "sends_search" ON "sends" USING gin (letter_pairs("search_text")) WHERE "sends"."search_text" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sends_once" ON "sends" USING btree ("account_id","dedupe_key") WHERE "sends"."dedupe_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "subscribers_on_platform" ON "subscribers" USING btree ("account_id","platform_user_id");--> statement-breakpoint
CREATE INDEX "subscribers_newest" ON "subscribers" USING btree ("account_id","id");--> statement-breakpoint
CREATE INDEX "subscribers_inbox" ON "subscribers" USING btree ("account_id","last_message_at","id") WHERE "subscribers"."last_message_at" is not null;--> statement-breakpoint
CREATE INDEX "entries_of_account" ON "entries" USING btree ("account_id","id");--> statement-breakpoint
CREATE INDEX "entries_of_origin" ON "entries" USING btree ("origin_id");--> statement-breakpoint
CREATE INDEX "phrasings_of_entry" ON "phrasings" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "phrasings_of_origin" ON "phrasings" USING btree ("origin_id");--> statement-breakpoint
CREATE INDEX "phrasings_to_embed" ON "phrasings" USING btree ("account_id","model") WHERE "phrasings"."wants_vector";--> statement-breakpoint
CREATE INDEX "phrasings_learned" ON "phrasings" USING btree ("account_id","learned_from") WHERE "phrasings"."learned_from" is not null;