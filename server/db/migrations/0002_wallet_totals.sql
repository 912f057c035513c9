-- A wallet's totals follow its ledger within the same statement, so they cannot drift from it.
-- Only a pending entry may change, and none may be deleted.
CREATE FUNCTION follow_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  IF TG_OP = 'DELETE' THEN
    RAISE EXCEPTION 'ledger entries are final';
  END IF;

  IF TG_OP = 'UPDATE' THEN
    IF EXISTS (SELECT FROM old_entries WHERE status <> 'pending') THEN
      RAISE EXCEPTION 'ledger entries are final';
    END IF;
    FOR change IN SELECT wallet_id, sum(points) AS pending FROM old_entries GROUP BY wallet_id LOOP
      UPDATE wallets SET pending_points = pending_points - change.pending WHERE id = change.wallet_id;
    END LOOP;
  END IF;

  FOR change IN
    SELECT wallet_id,
      coalesce(sum(points) FILTER (WHERE status = 'confirmed'), 0) AS confirmed,
      coalesce(sum(points) FILTER (WHERE status = 'pending'), 0) AS pending
    FROM new_entries GROUP BY wallet_id
  LOOP
    UPDATE wallets
    SET balance_points = balance_points + change.confirmed,
      pending_points = pending_points + change.pending
    WHERE id = change.wallet_id;
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_inserted AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS new_entries
  FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();
--> statement-breakpoint
CREATE TRIGGER ledger_updated AFTER UPDATE ON ledger_entries
  REFERENCING OLD TABLE AS old_entries NEW TABLE AS new_entries
  FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();
--> statement-breakpoint
CREATE TRIGGER ledger_deleted AFTER DELETE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION follow_ledger();
