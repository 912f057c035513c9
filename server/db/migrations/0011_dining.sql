CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bookings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"idempotency_key" text,
	"request_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"slot_at" timestamp with time zone NOT NULL,
	"party_size" smallint NOT NULL,
	"phone" text,
	"discount_basis_points" integer,
	"status" text DEFAULT 'requested' NOT NULL,
	"task" text,
	"is_reminded" boolean NOT NULL,
	CONSTRAINT "bookings_key" UNIQUE("author_id","idempotency_key"),
	CONSTRAINT "bookings_party" CHECK ("bookings"."party_size" between 1 and 20),
	CONSTRAINT "bookings_status" CHECK ("bookings"."status" in ('requested', 'confirmed', 'declined', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "menus" (
	"id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"restaurant_id" uuid PRIMARY KEY NOT NULL,
	"stars" integer NOT NULL,
	"reviews" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restaurants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ref_key" text NOT NULL,
	"name" text NOT NULL,
	"cuisine" text NOT NULL,
	"cuisine_keys" text[] NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"phone" text,
	"booking_email" text,
	"hours" text,
	"discount_basis_points" integer,
	"announced_basis_points" integer DEFAULT 0 NOT NULL,
	"given_rating" double precision,
	"menu_image_urls" text[] NOT NULL,
	"withdrawn_by" text,
	"search_text" text NOT NULL,
	"search_grams" smallint[] NOT NULL,
	CONSTRAINT "restaurants_ref_key_unique" UNIQUE("ref_key"),
	CONSTRAINT "restaurants_withdrawer" CHECK ("restaurants"."withdrawn_by" in ('file', 'console'))
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"idempotency_key" text,
	"request_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "reviews_one_each" UNIQUE("author_id","restaurant_id"),
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_have_a_target";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "review_id" uuid;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "lat" double precision;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "lng" double precision;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "area_lat" double precision;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "area_lng" double precision;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_table" ON "bookings" USING btree ("author_id","restaurant_id","slot_at") WHERE status in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_of_diner" ON "bookings" USING btree ("author_id","slot_at","id");--> statement-breakpoint
CREATE INDEX "bookings_by_slot" ON "bookings" USING btree ("slot_at","id");--> statement-breakpoint
CREATE INDEX "bookings_waiting" ON "bookings" USING btree ("slot_at","id") WHERE "bookings"."task" is not null;--> statement-breakpoint
CREATE INDEX "bookings_unanswered" ON "bookings" USING btree ("slot_at") WHERE "bookings"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "restaurants_nearest" ON "restaurants" USING gist (cube(array[cos(radians("lat")) * cos(radians("lng")), cos(radians("lat")) * sin(radians("lng")), sin(radians("lat"))]));--> statement-breakpoint
CREATE INDEX "restaurants_by_name" ON "restaurants" USING btree (lower("name"),"id");--> statement-breakpoint
CREATE INDEX "restaurants_by_cuisine" ON "restaurants" USING gin ("cuisine_keys");--> statement-breakpoint
CREATE INDEX "restaurants_by_discount" ON "restaurants" USING btree ("discount_basis_points");--> statement-breakpoint
CREATE INDEX "restaurants_news" ON "restaurants" USING btree ("id") WHERE withdrawn_by is null and discount_basis_points > announced_basis_points;--> statement-breakpoint
CREATE INDEX "restaurants_search" ON "restaurants" USING gin ("search_grams");--> statement-breakpoint
CREATE INDEX "reviews_newest" ON "reviews" USING btree ("restaurant_id","company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_of_company" ON "reviews" USING btree ("company_id","seq");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_of_review" ON "reports" USING btree ("review_id");--> statement-breakpoint
CREATE INDEX "offers_nearest" ON "offers" USING gist (cube(array[cos(radians("lat")) * cos(radians("lng")), cos(radians("lat")) * sin(radians("lng")), sin(radians("lat"))])) WHERE "offers"."lat" is not null;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_have_a_target" CHECK ("reports"."target_id" is not distinct from coalesce("reports"."post_id", "reports"."comment_id", "reports"."ad_id", "reports"."message_id", "reports"."review_id"));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_area_is_for_alerts" CHECK ("users"."area_lat" is null or 'nearby' <> all("users"."muted_types"));--> statement-breakpoint
CREATE FUNCTION count_stars() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ratings (restaurant_id, stars, reviews)
  VALUES (
    coalesce(NEW.restaurant_id, OLD.restaurant_id),
    coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0),
    CASE TG_OP WHEN 'INSERT' THEN 1 WHEN 'DELETE' THEN -1 ELSE 0 END
  )
  ON CONFLICT (restaurant_id) DO UPDATE
  SET stars = ratings.stars + excluded.stars, reviews = ratings.reviews + excluded.reviews;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER reviews_count_stars AFTER INSERT OR UPDATE OF stars OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION count_stars();
