CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% only grows', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER only_grows BEFORE UPDATE OR DELETE OR TRUNCATE ON transactions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewrite();
--> statement-breakpoint
CREATE TRIGGER only_grows BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_actions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewrite();
--> statement-breakpoint
INSERT INTO vip_tiers (name, name_es, rank, discount_pct, on_time_payments_required) VALUES
  ('Member', 'Miembro', 0, 0, 0),
  ('Silver', 'Plata', 1, 5, 3),
  ('Gold', 'Oro', 2, 10, 6),
  ('Platinum', 'Platino', 3, 15, 12);
