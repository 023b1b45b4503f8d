-- The part of a claim that its locked run paid under the monthly cap.
ALTER TABLE request ADD COLUMN paid_amount money_amount;

-- A settled date is final: pay_run_id is the run that deducted it, or null if
-- it was paid leave, a holiday or outside employment when its month was locked.
ALTER TABLE leave_day ADD COLUMN is_settled boolean NOT NULL DEFAULT false;

CREATE INDEX request_payable_index ON request (employee_id, date)
  WHERE status = 'approved' AND type <> 'leave' AND pay_run_id IS NULL;
CREATE INDEX request_paid_claim_index ON request (employee_id, date) WHERE paid_amount IS NOT NULL;
CREATE INDEX leave_day_unsettled_index ON leave_day (employee_id, date) WHERE is_approved AND NOT is_settled;

CREATE TRIGGER request_payment_guard BEFORE UPDATE OR DELETE ON request
  FOR EACH ROW WHEN (OLD.pay_run_id IS NOT NULL) EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER request_stamp_guard BEFORE INSERT OR UPDATE ON request
  FOR EACH ROW WHEN (NEW.pay_run_id IS NOT NULL) EXECUTE FUNCTION require_draft_pay_run();
CREATE TRIGGER leave_day_payment_guard BEFORE UPDATE OR DELETE ON leave_day
  FOR EACH ROW WHEN (OLD.is_settled) EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER leave_day_stamp_guard BEFORE INSERT OR UPDATE ON leave_day
  FOR EACH ROW WHEN (NEW.pay_run_id IS NOT NULL) EXECUTE FUNCTION require_draft_pay_run();
CREATE TRIGGER leave_day_truncate_guard BEFORE TRUNCATE ON leave_day
  EXECUTE FUNCTION reject_locked_pay_change();

-- Paid leave that was approved after its month was locked is not settled until
-- the next lock. It must stay paid if its type becomes unpaid before then.
CREATE FUNCTION settle_leave_in_locked_months() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE leave_day SET is_settled = true
  WHERE leave_type_id = NEW.id AND is_approved AND NOT is_settled
    AND to_char(date, 'YYYY-MM') <= (
      SELECT max(month) FROM pay_run WHERE company_id = NEW.company_id AND status = 'locked'
    );
  RETURN NULL;
END $$;

CREATE TRIGGER leave_type_unpaid_settlement AFTER UPDATE ON leave_type
  FOR EACH ROW WHEN (OLD.is_paid AND NOT NEW.is_paid) EXECUTE FUNCTION settle_leave_in_locked_months();
