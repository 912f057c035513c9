ALTER TABLE "clicks" ADD COLUMN "idempotency_key" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "ended_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "clicks" ADD CONSTRAINT "clicks_key" UNIQUE("wallet_id","idempotency_key");