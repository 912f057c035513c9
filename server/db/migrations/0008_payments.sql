CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"state" text NOT NULL,
	"amount_paise" integer NOT NULL,
	"refunded_paise" integer NOT NULL,
	"bought_card" boolean DEFAULT false NOT NULL,
	"refund_state" text,
	"refund_id" text,
	"refund_round" integer DEFAULT 0 NOT NULL,
	"refund_fault" text,
	"refund_due_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "payments_captured_are_decided" CHECK (("payments"."state" = 'captured') = ("payments"."bought_card" or "payments"."refund_state" is not null))
);
--> statement-breakpoint
DROP INDEX "gift_cards_in_stock";--> statement-breakpoint
ALTER TABLE "gift_card_orders" ALTER COLUMN "card_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ALTER COLUMN "entry_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "seq" bigint;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "status" text;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "product_id" uuid;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "denomination" integer;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "points_used" integer;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "price_paise" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "razorpay_order_id" text;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "holds_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "check_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD COLUMN "used_at" timestamp with time zone;--> statement-breakpoint
UPDATE "gift_card_orders"
  SET seq = entry_id, status = 'issued', product_id = card.product_id, denomination = card.denomination, points_used = -entry.points
  FROM gift_cards card, ledger_entries entry WHERE card.id = card_id AND entry.id = entry_id;--> statement-breakpoint
ALTER TABLE "gift_card_orders"
  ALTER COLUMN "seq" SET NOT NULL,
  ALTER COLUMN "status" SET NOT NULL,
  ALTER COLUMN "product_id" SET NOT NULL,
  ALTER COLUMN "denomination" SET NOT NULL,
  ALTER COLUMN "points_used" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ALTER COLUMN "seq" ADD GENERATED ALWAYS AS IDENTITY;--> statement-breakpoint
SELECT setval('gift_card_orders_seq_seq', max(seq)) FROM "gift_card_orders";--> statement-breakpoint
CREATE FUNCTION raise_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision = OLD.revision + 1;
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER order_revised BEFORE UPDATE OF status, razorpay_order_id, used_at ON gift_card_orders
  FOR EACH ROW EXECUTE FUNCTION raise_revision();--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "discount_basis_points" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "logo_url" text;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "use" text;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "how_to_use" text;--> statement-breakpoint
ALTER TABLE "gift_card_products" ADD COLUMN "terms" text;--> statement-breakpoint
ALTER TABLE "gift_cards" ADD COLUMN "reserved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_gift_card_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."gift_card_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_by_order" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_newest" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_owed" ON "payments" USING btree ("created_at") WHERE "payments"."refund_state" <> 'processed';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_buys_the_card" ON "payments" USING btree ("order_id") WHERE "payments"."bought_card";--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_product_id_gift_card_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."gift_card_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gift_card_orders_by_wallet" ON "gift_card_orders" USING btree ("wallet_id","seq");--> statement-breakpoint
CREATE INDEX "gift_card_orders_newest" ON "gift_card_orders" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "gift_card_orders_not_issued" ON "gift_card_orders" USING btree ("status","created_at") WHERE "gift_card_orders"."status" <> 'issued';--> statement-breakpoint
CREATE INDEX "gift_card_orders_to_check" ON "gift_card_orders" USING btree ("check_at") WHERE "gift_card_orders"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "gift_cards_by_expiry" ON "gift_cards" USING btree ("expires_on") WHERE "gift_cards"."issued";--> statement-breakpoint
CREATE INDEX "gift_cards_in_stock" ON "gift_cards" USING btree ("product_id","denomination","expires_on","id") WHERE not issued and not reserved and not held and withdrawn_by is null and code_hash is not null;--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_razorpay_order_id_unique" UNIQUE("razorpay_order_id");--> statement-breakpoint
ALTER TABLE "gift_card_orders" ADD CONSTRAINT "gift_card_orders_are_whole" CHECK (("gift_card_orders"."points_used" > 0) = ("gift_card_orders"."entry_id" is not null) and case "gift_card_orders"."status"
        when 'pending' then "gift_card_orders"."card_id" is not null and "gift_card_orders"."price_paise" > 0 and "gift_card_orders"."holds_until" is not null
        when 'issued' then "gift_card_orders"."card_id" is not null
        when 'failed' then "gift_card_orders"."card_id" is null and "gift_card_orders"."cause" is not null
        else "gift_card_orders"."status" = 'refunded' and "gift_card_orders"."cause" is not null end);