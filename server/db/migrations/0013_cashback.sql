CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claims_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wallet_id" uuid NOT NULL,
	"merchant_id" uuid NOT NULL,
	"click_ref" text NOT NULL,
	"idempotency_key" text,
	"request_hash" text NOT NULL,
	"order_id" text NOT NULL,
	"bare_id" text NOT NULL,
	"amount_paise" bigint NOT NULL,
	"ordered_on" date NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp with time zone,
	CONSTRAINT "claims_key" UNIQUE("wallet_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "corrections_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entry_id" bigint NOT NULL,
	"wallet_id" uuid NOT NULL,
	"status" "entry_status" NOT NULL,
	"amount_paise" bigint NOT NULL,
	"state" text NOT NULL,
	"points" bigint NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"merchant_id" uuid NOT NULL,
	"order_key" text NOT NULL,
	"part" smallint NOT NULL,
	"lines" jsonb,
	CONSTRAINT "order_lines_merchant_id_order_key_part_pk" PRIMARY KEY("merchant_id","order_key","part")
);
--> statement-breakpoint
CREATE TABLE "unmatched_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" text NOT NULL,
	"reported_ref" text NOT NULL,
	"order_id" text NOT NULL,
	"ordered_on" date,
	"lines" jsonb NOT NULL,
	"state" text NOT NULL,
	"click_ref" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name_key" text NOT NULL,
	"mapping" jsonb NOT NULL,
	CONSTRAINT "import_sources_name" UNIQUE("kind","name_key")
);
--> statement-breakpoint
DROP INDEX "ledger_one_entry_per_order";--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "part" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "order_id" text;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "ordered_on" date;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "is_held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "return_window_days" integer;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "cashback_terms" text;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_click_ref_clicks_ref_fk" FOREIGN KEY ("click_ref") REFERENCES "public"."clicks"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_entry_id_ledger_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unmatched_orders" ADD CONSTRAINT "unmatched_orders_click_ref_clicks_ref_fk" FOREIGN KEY ("click_ref") REFERENCES "public"."clicks"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_open" ON "claims" USING btree ("click_ref") WHERE "claims"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "claims_paid_once" ON "claims" USING btree ("merchant_id","bare_id") WHERE "claims"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "claims_of_click" ON "claims" USING btree ("click_ref","seq");--> statement-breakpoint
CREATE INDEX "claims_of_order" ON "claims" USING btree ("bare_id");--> statement-breakpoint
CREATE INDEX "claims_by_status" ON "claims" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "corrections_of_entry" ON "corrections" USING btree ("entry_id","seq");--> statement-breakpoint
CREATE INDEX "corrections_of_wallet" ON "corrections" USING btree ("wallet_id");--> statement-breakpoint
CREATE UNIQUE INDEX "corrections_one_open" ON "corrections" USING btree ("entry_id") WHERE "corrections"."state" <> 'accepted';--> statement-breakpoint
CREATE INDEX "corrections_waiting" ON "corrections" USING btree ("seq") WHERE "corrections"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "unmatched_orders_by_state" ON "unmatched_orders" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "ledger_by_click" ON "ledger_entries" USING btree ("click_ref") WHERE "ledger_entries"."click_ref" is not null;--> statement-breakpoint
CREATE INDEX "ledger_pending" ON "ledger_entries" USING btree ("id") WHERE "ledger_entries"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "ledger_large" ON "ledger_entries" USING btree ("id") WHERE "ledger_entries"."status" = 'pending' and (is_held or points > 50000);--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_one_entry_per_order" ON "ledger_entries" USING btree ("merchant_id","order_key","part") WHERE "ledger_entries"."order_key" is not null;