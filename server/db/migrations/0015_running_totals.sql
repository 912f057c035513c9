CREATE TABLE "changed_wallets" (
	"wallet_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_points" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"balance" bigint NOT NULL,
	"pending" bigint NOT NULL,
	"owed" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counted_wallets" (
	"wallet_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"balance" bigint NOT NULL,
	"pending" bigint NOT NULL,
	"owed" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "headcounts" (
	"company_id" uuid NOT NULL,
	"last_active_on" date,
	"people" integer NOT NULL,
	"joined" integer NOT NULL,
	"is_merged" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awardees" (
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"awards" integer NOT NULL,
	"points" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"employee_id" text,
	"search_text" text NOT NULL,
	"search_grams" smallint[] NOT NULL,
	CONSTRAINT "awardees_user_id_company_id_year_pk" PRIMARY KEY("user_id","company_id","year")
);
--> statement-breakpoint
DROP INDEX "awards_by_company";--> statement-breakpoint
ALTER TABLE "company_points" ADD CONSTRAINT "company_points_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awardees" ADD CONSTRAINT "awardees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awardees" ADD CONSTRAINT "awardees_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "headcounts_by_company" ON "headcounts" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "headcounts_to_merge" ON "headcounts" USING btree ("company_id") WHERE not "headcounts"."is_merged";--> statement-breakpoint
CREATE INDEX "awardees_by_name" ON "awardees" USING btree ("company_id","year",lower("name"),"user_id");--> statement-breakpoint
CREATE INDEX "awardees_search" ON "awardees" USING gin ("search_grams");--> statement-breakpoint
CREATE FUNCTION note_changed_wallets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'wallets' THEN INSERT INTO changed_wallets VALUES (NEW.id);
    WHEN 'users' THEN INSERT INTO changed_wallets VALUES (OLD.wallet_id);
    WHEN 'earnings' THEN INSERT INTO changed_wallets SELECT wallet_id FROM new_earnings;
  END CASE;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER wallet_moved AFTER UPDATE ON wallets FOR EACH ROW EXECUTE FUNCTION note_changed_wallets();
--> statement-breakpoint
CREATE TRIGGER earnings_inserted AFTER INSERT ON earnings REFERENCING NEW TABLE AS new_earnings
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_wallets();
--> statement-breakpoint
CREATE TRIGGER earnings_updated AFTER UPDATE ON earnings REFERENCING NEW TABLE AS new_earnings
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_wallets();
--> statement-breakpoint
CREATE TRIGGER owner_moved AFTER UPDATE OF company_id ON users
  FOR EACH ROW WHEN (OLD.company_id <> NEW.company_id) EXECUTE FUNCTION note_changed_wallets();
--> statement-breakpoint
CREATE TRIGGER owner_erased AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION note_changed_wallets();
--> statement-breakpoint
INSERT INTO changed_wallets SELECT id FROM wallets;
--> statement-breakpoint
CREATE FUNCTION count_heads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    INSERT INTO headcounts (company_id, last_active_on, people, joined)
      SELECT company_id, last_active_on, -count(*), -count(joined_on) FROM old_users WHERE status = 'active' GROUP BY 1, 2;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO headcounts (company_id, last_active_on, people, joined)
      SELECT company_id, last_active_on, count(*), count(joined_on) FROM new_users WHERE status = 'active' GROUP BY 1, 2;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER heads_inserted AFTER INSERT ON users REFERENCING NEW TABLE AS new_users
  FOR EACH STATEMENT EXECUTE FUNCTION count_heads();
--> statement-breakpoint
CREATE TRIGGER heads_updated AFTER UPDATE ON users REFERENCING OLD TABLE AS old_users NEW TABLE AS new_users
  FOR EACH STATEMENT EXECUTE FUNCTION count_heads();
--> statement-breakpoint
CREATE TRIGGER heads_deleted AFTER DELETE ON users REFERENCING OLD TABLE AS old_users
  FOR EACH STATEMENT EXECUTE FUNCTION count_heads();
--> statement-breakpoint
INSERT INTO headcounts (company_id, last_active_on, people, joined)
  SELECT company_id, last_active_on, count(*), count(joined_on) FROM users WHERE status = 'active' GROUP BY 1, 2;
--> statement-breakpoint
-- A financial year begins on 1 April in India. The lock keeps a rename from passing unseen.
CREATE FUNCTION count_award(award awards) RETURNS void LANGUAGE sql AS $$
  INSERT INTO awardees (user_id, company_id, year, awards, points, name, email, employee_id, search_text, search_grams)
    SELECT id, award.company_id, extract(year FROM award.created_at AT TIME ZONE 'Asia/Kolkata' - interval '3 months'),
      1, award.points, name, email, employee_id, search_text, search_grams
    FROM users WHERE id = award.user_id FOR SHARE
  ON CONFLICT (user_id, company_id, year) DO UPDATE SET awards = awardees.awards + 1, points = awardees.points + excluded.points
$$;
--> statement-breakpoint
CREATE FUNCTION follow_awardee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'awards' THEN
    PERFORM count_award(NEW);
  ELSE
    UPDATE awardees SET name = NEW.name, email = NEW.email, employee_id = NEW.employee_id,
      search_text = NEW.search_text, search_grams = NEW.search_grams
    WHERE user_id = NEW.id AND company_id = NEW.company_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER award_counted AFTER INSERT ON awards FOR EACH ROW EXECUTE FUNCTION follow_awardee();
--> statement-breakpoint
CREATE TRIGGER awardee_changed AFTER UPDATE ON users FOR EACH ROW
  WHEN ((OLD.company_id, OLD.name, OLD.email, OLD.employee_id, OLD.search_text)
    IS DISTINCT FROM (NEW.company_id, NEW.name, NEW.email, NEW.employee_id, NEW.search_text))
  EXECUTE FUNCTION follow_awardee();
--> statement-breakpoint
SELECT count_award(award) FROM awards award;
