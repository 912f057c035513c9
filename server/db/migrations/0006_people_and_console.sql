CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"role" text NOT NULL,
	"staff_id" uuid,
	"admin_id" uuid,
	"company_id" uuid,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid,
	"person_id" uuid,
	"fields" text[] NOT NULL,
	"imported" jsonb,
	"key_hash" text,
	"body_hash" text,
	"search_text" text NOT NULL,
	"search_grams" smallint[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"png" bytea NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_use" (
	"company_id" uuid NOT NULL,
	"monday" date NOT NULL,
	"people" integer NOT NULL,
	CONSTRAINT "weekly_use_company_id_monday_pk" PRIMARY KEY("company_id","monday")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"search_text" text NOT NULL,
	"search_grams" smallint[] NOT NULL,
	CONSTRAINT "staff_email_unique" UNIQUE("email"),
	CONSTRAINT "staff_role" CHECK ("staff"."role" in ('curator', 'operator')),
	CONSTRAINT "staff_status" CHECK ("staff"."status" in ('active', 'left'))
);
--> statement-breakpoint
DROP INDEX "merchants_by_category";--> statement-breakpoint
DROP INDEX "offers_by_expiry";--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ALTER COLUMN "expires_on" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ALTER COLUMN "verified_on" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ALTER COLUMN "listed_on" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_console" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "logo_url" text;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ALTER COLUMN "search_text" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "search_grams" smallint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ALTER COLUMN "search_grams" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_products" ALTER COLUMN "search_text" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "search_grams" smallint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_products" ALTER COLUMN "search_grams" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "former_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "merchants" ALTER COLUMN "search_text" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "search_grams" smallint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "merchants" ALTER COLUMN "search_grams" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "is_open_ended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "is_checked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "featured" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "image_url" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "merchant_retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "name" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_on_roster" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "employee_id" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "employee_key" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "manager_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "assigned_role" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "status" text DEFAULT 'active' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "personal_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "joined_on" date;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_active_on" date;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "search_text" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_grams" smallint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "search_grams" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_use" ADD CONSTRAINT "weekly_use_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_action" ON "audit_log" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "audit_by_company" ON "audit_log" USING btree ("company_id","action","id");--> statement-breakpoint
CREATE INDEX "audit_by_staff" ON "audit_log" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "audit_by_admin" ON "audit_log" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "audit_by_person" ON "audit_log" USING btree ("person_id");--> statement-breakpoint
CREATE UNIQUE INDEX "audit_key" ON "audit_log" USING btree ("key_hash") WHERE "audit_log"."key_hash" is not null;--> statement-breakpoint
CREATE INDEX "audit_search" ON "audit_log" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "staff_by_name" ON "staff" USING btree (lower("name"),"id");--> statement-breakpoint
CREATE INDEX "staff_search" ON "staff" USING gin ("search_grams");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clicks_by_wallet" ON "clicks" USING btree ("wallet_id","created_at","ref");--> statement-breakpoint
CREATE INDEX "companies_search" ON "companies" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "domains_by_company" ON "company_domains" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "gift_card_products_search" ON "gift_card_products" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "merchants_former" ON "merchants" USING gin ("former_keys");--> statement-breakpoint
CREATE INDEX "merchants_search" ON "merchants" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "offers_by_verification" ON "offers" USING btree (coalesce("verified_on", '0001-01-01'::date),"seq",(case when is_open_ended then '9999-12-31'::date else expires_on end));--> statement-breakpoint
CREATE INDEX "offers_by_title" ON "offers" USING btree (lower("title"),"seq");--> statement-breakpoint
CREATE INDEX "offers_added" ON "offers" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "offers_waiting" ON "offers" USING btree ("seq") WHERE "offers"."verified_on" is null;--> statement-breakpoint
CREATE INDEX "offers_withdrawn" ON "offers" USING btree ("seq") WHERE "offers"."withdrawn_by" is not null or "offers"."merchant_retired";--> statement-breakpoint
CREATE INDEX "offers_timed" ON "offers" USING btree ("expires_at") WHERE "offers"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "users_by_manager" ON "users" USING btree ("manager_id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("company_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "users_by_email" ON "users" USING btree ("company_id","email");--> statement-breakpoint
CREATE INDEX "users_by_activity" ON "users" USING btree ("company_id",coalesce("last_active_on", '0001-01-01'::date),"id");--> statement-breakpoint
CREATE INDEX "users_apart" ON "users" USING btree ("company_id") WHERE "users"."assigned_role" = 'admin' or "users"."status" = 'left';--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "merchants_by_category" ON "merchants" USING btree ("category_key","id");--> statement-breakpoint
CREATE INDEX "offers_by_expiry" ON "offers" USING btree (coalesce("expires_on", '9999-12-31'::date),"seq");--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_personal_email_unique" UNIQUE("personal_email");--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_employee" UNIQUE("company_id","employee_key");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_have_one_holder" CHECK (num_nonnulls("sessions"."user_id", "sessions"."staff_id") = 1);--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_verified_have_an_end" CHECK ("offers"."verified_on" is null or "offers"."expires_on" is not null);--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_role" CHECK ("users"."assigned_role" in ('employee', 'manager', 'admin'));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_status" CHECK ("users"."status" = 'left' or ("users"."status" = 'active' and "users"."personal_email" is null));--> statement-breakpoint
-- Format 1 kept no day of joining, so it is that of the account's oldest trace.
UPDATE "users" SET "joined_on" = (least(
	now(),
	(SELECT min("created_at") FROM "clicks" WHERE "wallet_id" = "users"."wallet_id"),
	(SELECT min("created_at") FROM "ledger_entries" WHERE "wallet_id" = "users"."wallet_id")
) AT TIME ZONE 'Asia/Kolkata')::date;
