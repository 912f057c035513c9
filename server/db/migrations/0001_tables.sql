CREATE TYPE "public"."entry_status" AS ENUM('pending', 'confirmed', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."entry_type" AS ENUM('earn', 'redeem');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'fr', 'fr-CA');--> statement-breakpoint
CREATE TYPE "public"."offer_kind" AS ENUM('corporate', 'coupon');--> statement-breakpoint
CREATE TABLE "applied_reports" (
	"digest" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clicks" (
	"ref" text PRIMARY KEY NOT NULL,
	"wallet_id" uuid NOT NULL,
	"merchant_id" uuid NOT NULL,
	"rate_basis_points" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name_key" text NOT NULL,
	"name" text NOT NULL,
	"country" text,
	CONSTRAINT "companies_name_key_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "company_domains" (
	"domain" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gift_card_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"wallet_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"card_id" bigint NOT NULL,
	"entry_id" bigint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "gift_card_orders_card_id_unique" UNIQUE("card_id"),
	CONSTRAINT "gift_card_orders_key" UNIQUE("wallet_id","idempotency_key"),
	CONSTRAINT "gift_card_orders_entry" UNIQUE("wallet_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "gift_card_products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brand_key" text NOT NULL,
	"brand" text NOT NULL,
	"category" text NOT NULL,
	"denominations" integer[] NOT NULL,
	CONSTRAINT "gift_card_products_brand_key_unique" UNIQUE("brand_key")
);
--> statement-breakpoint
CREATE TABLE "gift_cards" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "gift_cards_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"sealed" text NOT NULL,
	"denomination" integer NOT NULL,
	"expires_on" date NOT NULL,
	"issued" boolean DEFAULT false NOT NULL,
	CONSTRAINT "gift_cards_code" UNIQUE("product_id","code_hash"),
	CONSTRAINT "gift_cards_have_value" CHECK ("gift_cards"."denomination" > 0)
);
--> statement-breakpoint
CREATE TABLE "instance" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret_fingerprint" text NOT NULL,
	"catalog_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "instance_one_row" CHECK ("instance"."singleton")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wallet_id" uuid NOT NULL,
	"type" "entry_type" NOT NULL,
	"status" "entry_status" NOT NULL,
	"points" bigint NOT NULL,
	"click_ref" text,
	"merchant_id" uuid,
	"order_key" text,
	"amount_paise" bigint,
	"rate_basis_points" integer,
	"product_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"confirmed_at" timestamp with time zone,
	CONSTRAINT "ledger_entry_is_whole" CHECK (case "ledger_entries"."type"
        when 'earn' then "ledger_entries"."points" >= 0
          and num_nulls("ledger_entries"."click_ref", "ledger_entries"."merchant_id", "ledger_entries"."order_key", "ledger_entries"."amount_paise", "ledger_entries"."rate_basis_points") = 0
        else "ledger_entries"."points" < 0 and "ledger_entries"."status" = 'confirmed' and "ledger_entries"."product_id" is not null end)
);
--> statement-breakpoint
CREATE TABLE "merchants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name_key" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"category_key" text NOT NULL,
	"url" text,
	"logo_url" text,
	"rate_basis_points" integer,
	"tracking_url_template" text,
	CONSTRAINT "merchants_name_key_unique" UNIQUE("name_key"),
	CONSTRAINT "merchants_rate_is_tracked" CHECK ("merchants"."rate_basis_points" is null or ("merchants"."rate_basis_points" between 1 and 10000 and "merchants"."tracking_url_template" is not null))
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ref_key" text NOT NULL,
	"merchant_id" uuid NOT NULL,
	"kind" "offer_kind" NOT NULL,
	"title" text NOT NULL,
	"discount_text" text NOT NULL,
	"terms" text,
	"code" text,
	"url" text NOT NULL,
	"starts_on" date,
	"expires_on" date NOT NULL,
	"verified_on" date NOT NULL,
	"listed_on" date GENERATED ALWAYS AS (coalesce(starts_on, verified_on)) STORED NOT NULL,
	"company_ids" uuid[] NOT NULL,
	"search_text" text NOT NULL,
	"search_grams" smallint[] NOT NULL,
	CONSTRAINT "offers_ref_key_unique" UNIQUE("ref_key")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"wallet_id" uuid NOT NULL,
	"email" text NOT NULL,
	"locale" "locale" NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_wallet_id_unique" UNIQUE("wallet_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"balance_points" bigint DEFAULT 0 NOT NULL,
	"pending_points" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_not_overdrawn" CHECK ("wallets"."balance_points" >= 0 and "wallets"."pending_points" >= 0)
);
--> statement-breakpoint
ALTER TABLE "clicks" ADD CONSTRAINT "clicks_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clicks" ADD CONSTRAINT "clicks_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_domains" ADD CONSTRAINT "company_domains_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_card_id_gift_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."gift_cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_entry_id_ledger_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_cards" ADD CONSTRAINT "gift_cards_product_id_gift_card_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."gift_card_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_click_ref_clicks_ref_fk" FOREIGN KEY ("click_ref") REFERENCES "public"."clicks"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_product_id_gift_card_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."gift_card_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gift_cards_in_stock" ON "gift_cards" USING btree ("product_id","denomination","expires_on","id") WHERE not "gift_cards"."issued";--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_one_entry_per_order" ON "ledger_entries" USING btree ("merchant_id","order_key") WHERE "ledger_entries"."order_key" is not null;--> statement-breakpoint
CREATE INDEX "ledger_by_wallet" ON "ledger_entries" USING btree ("wallet_id","id");--> statement-breakpoint
CREATE INDEX "ledger_by_status" ON "ledger_entries" USING btree ("wallet_id","status","id");--> statement-breakpoint
CREATE INDEX "merchants_by_category" ON "merchants" USING btree ("category_key");--> statement-breakpoint
CREATE INDEX "offers_newest" ON "offers" USING btree ("listed_on","seq");--> statement-breakpoint
CREATE INDEX "offers_by_merchant" ON "offers" USING btree ("merchant_id","listed_on","seq");--> statement-breakpoint
CREATE INDEX "offers_by_expiry" ON "offers" USING btree ("expires_on");--> statement-breakpoint
CREATE INDEX "offers_by_company" ON "offers" USING gin ("company_ids");--> statement-breakpoint
CREATE INDEX "offers_search" ON "offers" USING gin ("search_text" gin_trgm_ops) WHERE "offers"."company_ids" = '{}';--> statement-breakpoint
CREATE INDEX "offers_short_search" ON "offers" USING gin ("search_grams") WHERE "offers"."company_ids" = '{}';--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");