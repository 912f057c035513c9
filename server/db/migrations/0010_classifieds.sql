CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ads_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"idempotency_key" text,
	"request_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"price_paise" integer NOT NULL,
	"category" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "ads_key" UNIQUE("author_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"idempotency_key" text,
	"request_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"thread_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"body" text,
	"offer_paise" integer,
	"offer_status" text,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","number"),
	CONSTRAINT "messages_key" UNIQUE("author_id","idempotency_key"),
	CONSTRAINT "messages_are_text_or_offer" CHECK (("messages"."body" is null) = ("messages"."offer_paise" is not null) and ("messages"."body" is null) = ("messages"."offer_status" is not null))
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"ad_id" uuid,
	"buyer_id" uuid,
	"seller_id" uuid,
	"last_number" integer DEFAULT 0 NOT NULL,
	"buyer_read" integer DEFAULT 0 NOT NULL,
	"seller_read" integer DEFAULT -1 NOT NULL,
	"active_at" timestamp with time zone NOT NULL,
	CONSTRAINT "threads_once" UNIQUE("ad_id","buyer_id")
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_have_a_target";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "ad_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "message_id" uuid;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ads_listed" ON "ads" USING btree ("company_id","seq") WHERE "ads"."status" in ('active', 'reserved');--> statement-breakpoint
CREATE UNIQUE INDEX "messages_standing_offer" ON "messages" USING btree ("thread_id") WHERE "messages"."offer_status" in ('open', 'accepted');--> statement-breakpoint
CREATE INDEX "threads_by_buyer" ON "threads" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "threads_by_seller" ON "threads" USING btree ("seller_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_of_ad" ON "reports" USING btree ("ad_id");--> statement-breakpoint
CREATE INDEX "reports_of_message" ON "reports" USING btree ("message_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_have_a_target" CHECK ("reports"."target_id" is not distinct from coalesce("reports"."post_id", "reports"."comment_id", "reports"."ad_id", "reports"."message_id"));--> statement-breakpoint
-- The sockets of a session that has ended close at once, on whichever server they are.
CREATE FUNCTION recheck_sockets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live', json_build_object('userIds', ARRAY[OLD.user_id])::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER session_ended AFTER DELETE OR UPDATE OF ended_at ON sessions
  FOR EACH ROW WHEN (OLD.expires_at > now()) EXECUTE FUNCTION recheck_sockets();
