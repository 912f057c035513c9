CREATE TABLE "feeds" (
	"merchant_id" uuid PRIMARY KEY NOT NULL,
	"url" text,
	"due_at" timestamp with time zone NOT NULL,
	"leased_until" timestamp with time zone,
	"tried_at" timestamp with time zone,
	"error" text,
	"fetched_at" timestamp with time zone,
	"bytes" bigint,
	"items" integer,
	"quotes" integer,
	"remark" text,
	"doubted_items" integer
);
--> statement-breakpoint
CREATE TABLE "product_words" (
	"word" text PRIMARY KEY NOT NULL,
	"products" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"key" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"image_url" text,
	"rarity" smallint NOT NULL,
	"weight" smallint NOT NULL,
	"words" text NOT NULL,
	"terms" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_id" uuid NOT NULL,
	"product_key" text NOT NULL,
	"gtin" text,
	"mpn_key" text,
	"title_key" text NOT NULL,
	"brand" text,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"link" text NOT NULL,
	"image_url" text,
	"price_paise" bigint NOT NULL,
	"imported_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "merchants" ADD COLUMN "price_feed_url" text;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_words_by_start" ON "product_words" USING btree (("word" collate "C"));--> statement-breakpoint
CREATE INDEX "products_closest" ON "products" USING btree ("weight","rarity","key");--> statement-breakpoint
CREATE INDEX "products_widest" ON "products" USING btree ("rarity","key");--> statement-breakpoint
CREATE INDEX "products_by_category" ON "products" USING btree ("category","rarity","key");--> statement-breakpoint
CREATE INDEX "products_search" ON "products" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "quotes_of_product" ON "quotes" USING btree ("product_key");--> statement-breakpoint
CREATE INDEX "quotes_of_merchant" ON "quotes" USING btree ("merchant_id","id");--> statement-breakpoint
CREATE INDEX "quotes_by_mpn" ON "quotes" USING btree ("mpn_key") WHERE "quotes"."mpn_key" is not null;--> statement-breakpoint
CREATE INDEX "quotes_by_title" ON "quotes" USING btree ("title_key");--> statement-breakpoint
CREATE INDEX "quotes_imported" ON "quotes" USING btree ("imported_at") WHERE "quotes"."imported_at" is not null;