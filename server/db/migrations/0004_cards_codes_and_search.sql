ALTER TABLE "instance"
  ADD COLUMN "upgrades" text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN "place" text,
  ADD COLUMN "needs_scrub" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- People may have been erased before now.
UPDATE "instance" SET "needs_scrub" = true;
--> statement-breakpoint
-- A code lives ten minutes, and a hash of one cannot be mailed again.
DELETE FROM "sign_in_codes";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "code_hash", DROP COLUMN "tries_left", ADD COLUMN "sealed" text NOT NULL;
--> statement-breakpoint
ALTER TABLE "gift_cards"
  DROP CONSTRAINT "gift_cards_code",
  ALTER COLUMN "code_hash" DROP NOT NULL,
  ADD COLUMN "withdrawn_by" text,
  ADD COLUMN "held" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- Hashing needs the secret, so the upgrade step "card-twins" does it. No card is sold until then.
UPDATE "gift_cards" SET "code_hash" = NULL;
--> statement-breakpoint
ALTER TABLE "gift_cards" ADD CONSTRAINT "gift_cards_code_hash_unique" UNIQUE("code_hash");
--> statement-breakpoint
ALTER TABLE "gift_cards" ADD CONSTRAINT "gift_cards_withdrawer" CHECK ("withdrawn_by" in ('file', 'console'));
--> statement-breakpoint
DROP INDEX "gift_cards_in_stock";
--> statement-breakpoint
CREATE INDEX "gift_cards_in_stock" ON "gift_cards" USING btree ("product_id","denomination","expires_on","id") WHERE not issued and not held and withdrawn_by is null and code_hash is not null;
--> statement-breakpoint
CREATE INDEX "gift_cards_by_product" ON "gift_cards" USING btree ("product_id","denomination");
--> statement-breakpoint
CREATE INDEX "gift_cards_held" ON "gift_cards" USING btree ("id") WHERE "gift_cards"."held";
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "withdrawn_by" text;
--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_withdrawer" CHECK ("withdrawn_by" in ('file', 'console'));
--> statement-breakpoint
DROP INDEX "offers_by_company", "offers_search", "offers_short_search";
--> statement-breakpoint
CREATE INDEX "offers_private" ON "offers" USING gin ("company_ids","search_grams") WHERE "offers"."company_ids" <> '{}';
--> statement-breakpoint
CREATE INDEX "offers_public_search" ON "offers" USING gin ("search_grams") WHERE "offers"."company_ids" = '{}';
