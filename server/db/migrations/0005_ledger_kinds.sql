ALTER TABLE "ledger_entries" DROP CONSTRAINT "ledger_entry_is_whole";
--> statement-breakpoint
ALTER TABLE "ledger_entries"
  ALTER COLUMN "type" SET DATA TYPE text,
  ADD COLUMN "reverses_id" bigint,
  ADD COLUMN "reason" text;
--> statement-breakpoint
DROP TYPE "entry_type";
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_reverses_id_ledger_entries_id_fk" FOREIGN KEY ("reverses_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_type_is_known" CHECK ("type" in ('earn', 'redeem', 'reversal', 'adjustment', 'award'));
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_earn_is_whole" CHECK ("type" <> 'earn' or ("points" >= 0 and num_nulls("click_ref", "order_key", "amount_paise", "rate_basis_points", "merchant_id") = 0 and num_nonnulls("product_id", "reverses_id") = 0));
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_redeem_is_whole" CHECK ("type" <> 'redeem' or ("points" < 0 and "status" = 'confirmed' and num_nonnulls("click_ref", "order_key", "amount_paise", "rate_basis_points") = 0 and "product_id" is not null and "reverses_id" is null));
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_reversal_is_whole" CHECK ("type" <> 'reversal' or ("points" <> 0 and "status" = 'confirmed' and num_nonnulls("click_ref", "order_key", "amount_paise", "rate_basis_points") = 0 and "reverses_id" is not null));
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_adjustment_is_whole" CHECK ("type" <> 'adjustment' or ("points" <> 0 and "status" = 'confirmed' and num_nonnulls("click_ref", "order_key", "amount_paise", "rate_basis_points") = 0 and "reason" is not null and num_nonnulls("merchant_id", "product_id", "reverses_id") = 0));
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_award_is_whole" CHECK ("type" <> 'award' or ("points" > 0 and "status" = 'confirmed' and num_nonnulls("click_ref", "order_key", "amount_paise", "rate_basis_points") = 0 and "reason" is not null and num_nonnulls("merchant_id", "product_id", "reverses_id") = 0));
--> statement-breakpoint
CREATE INDEX "ledger_reversals" ON "ledger_entries" USING btree ("reverses_id") WHERE "ledger_entries"."reverses_id" is not null;
--> statement-breakpoint
CREATE TABLE "earnings" (
	"wallet_id" uuid PRIMARY KEY NOT NULL,
	"confirmed_points" bigint NOT NULL,
	"pending_points" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
INSERT INTO "earnings"
  SELECT wallet_id,
    coalesce(sum(points) FILTER (WHERE status = 'confirmed'), 0),
    coalesce(sum(points) FILTER (WHERE status = 'pending'), 0)
  FROM ledger_entries WHERE type = 'earn' GROUP BY wallet_id;
--> statement-breakpoint
ALTER TABLE "wallets"
  DROP CONSTRAINT "wallets_not_overdrawn",
  DROP COLUMN "balance_points",
  DROP COLUMN "pending_points",
  ADD COLUMN "moved_points" bigint DEFAULT 0 NOT NULL;
--> statement-breakpoint
UPDATE "wallets" SET moved_points = moved.points
  FROM (SELECT wallet_id, sum(points) AS points FROM ledger_entries WHERE type <> 'earn' GROUP BY wallet_id) moved
  WHERE id = moved.wallet_id;
--> statement-breakpoint
-- Earnings follow the ledger within the same statement, so they cannot drift from it.
-- Only a pending earning may change, and no entry may be deleted. Erasure may empty a reason.
CREATE OR REPLACE FUNCTION follow_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    RAISE EXCEPTION 'ledger entries are final';
  END IF;

  IF TG_OP = 'UPDATE' THEN
    IF EXISTS (SELECT FROM old_entries WHERE status <> 'pending')
      OR EXISTS (SELECT FROM new_entries WHERE type <> 'earn')
    THEN
      IF EXISTS (
        SELECT to_jsonb(entry) FROM new_entries entry
        EXCEPT SELECT to_jsonb(entry) || '{"reason": ""}' FROM old_entries entry
      ) THEN
        RAISE EXCEPTION 'ledger entries are final';
      END IF;
      RETURN NULL;
    END IF;
    INSERT INTO earnings
      SELECT wallet_id, 0, -sum(points) FROM old_entries GROUP BY wallet_id
    ON CONFLICT (wallet_id) DO UPDATE SET pending_points = earnings.pending_points + excluded.pending_points;
  END IF;

  IF EXISTS (SELECT FROM new_entries WHERE type = 'earn') THEN
    INSERT INTO earnings
      SELECT wallet_id,
        coalesce(sum(points) FILTER (WHERE status = 'confirmed'), 0),
        coalesce(sum(points) FILTER (WHERE status = 'pending'), 0)
      FROM new_entries WHERE type = 'earn' GROUP BY wallet_id
    ON CONFLICT (wallet_id) DO UPDATE SET
      confirmed_points = earnings.confirmed_points + excluded.confirmed_points,
      pending_points = earnings.pending_points + excluded.pending_points;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Every other entry moves its wallet, whose lock makes the checks that follow take turns.
-- Confirmed earnings only ever grow, so reading them needs no lock.
CREATE FUNCTION move_wallet() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  net bigint;
BEGIN
  UPDATE wallets SET moved_points = moved_points + NEW.points WHERE id = NEW.wallet_id
  RETURNING moved_points + coalesce((SELECT confirmed_points FROM earnings WHERE wallet_id = NEW.wallet_id), 0)
  INTO net;

  IF NEW.type = 'redeem' AND net < 0 THEN
    RAISE check_violation USING CONSTRAINT = 'wallets_not_overdrawn', MESSAGE = 'the wallet would be overdrawn';
  END IF;

  IF NEW.type = 'reversal' THEN
    IF NOT EXISTS (
      SELECT FROM ledger_entries entry
      WHERE id = NEW.reverses_id AND wallet_id = NEW.wallet_id AND status = 'confirmed' AND type <> 'reversal'
        AND sign(points) = -sign(NEW.points)
        AND abs(points) >= (SELECT abs(sum(points)) FROM ledger_entries WHERE reverses_id = entry.id)
    ) THEN
      RAISE check_violation USING CONSTRAINT = 'ledger_reversal_fits', MESSAGE = 'the reversal does not fit its entry';
    END IF;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_moved AFTER INSERT ON ledger_entries
  FOR EACH ROW WHEN (NEW.type <> 'earn') EXECUTE FUNCTION move_wallet();
