-- Locking compares the stored lines with their recalculation.
ALTER TABLE pay_run DROP COLUMN content_hash;

-- server/src/modules/pay/pay.schemas.js describes the JSON columns.
ALTER TABLE pay_line
  ADD COLUMN staff_number text,
  ADD COLUMN salary_parts json NOT NULL DEFAULT '[]',
  ADD COLUMN item_rates json NOT NULL DEFAULT '[]',
  ADD COLUMN corrections numeric NOT NULL DEFAULT 0,
  ADD COLUMN correction_items json NOT NULL DEFAULT '[]',
  ADD COLUMN adjustments numeric NOT NULL DEFAULT 0,
  ADD COLUMN adjustment_items json NOT NULL DEFAULT '[]',
  ADD COLUMN previous_shortfall money_amount NOT NULL DEFAULT 0,
  ADD COLUMN shortfall money_amount NOT NULL DEFAULT 0,
  -- A leaver's shortfall does not move to the next run.
  ADD COLUMN is_shortfall_owed boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT pay_line_check1,
  ADD CONSTRAINT pay_line_net_check CHECK (
    net - shortfall = base + allowances + overtime_pay + claims + mileage - unpaid_leave_deduction
      + corrections + adjustments - previous_shortfall
    AND least(net, shortfall) = 0);

-- Marks the locked line of an employee and month for recalculation. A row is
-- written with the change that it describes, and the next lock deletes it.
CREATE TABLE pay_change (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- {reason, description, lineFields?, actorName, date}
  details jsonb NOT NULL,
  PRIMARY KEY (company_id, employee_id, month, sequence_number),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);

-- The correction_items of locked lines, by the month that they correct.
CREATE TABLE pay_correction (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month text NOT NULL,
  pay_run_id uuid NOT NULL,
  -- [{field, amount}]
  parts jsonb NOT NULL,
  PRIMARY KEY (company_id, employee_id, month, pay_run_id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id)
);
CREATE TRIGGER pay_correction_change_guard BEFORE INSERT OR UPDATE OR DELETE ON pay_correction
  FOR EACH ROW EXECUTE FUNCTION require_draft_pay_run();
CREATE TRIGGER pay_correction_truncate_guard BEFORE TRUNCATE ON pay_correction
  EXECUTE FUNCTION reject_locked_pay_change();

-- A line copies its adjustments, so a change here reaches only unlocked months.
CREATE TABLE pay_adjustment (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month text NOT NULL,
  end_month text CHECK (end_month >= month),
  amount numeric NOT NULL CHECK (amount <> 0),
  description text NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);
CREATE INDEX pay_adjustment_employee_index ON pay_adjustment (company_id, employee_id, coalesce(end_month, month));

-- The latest locked month when the person was added, if they had joined before it.
ALTER TABLE employee ADD COLUMN last_month_paid_elsewhere text;

UPDATE employee SET last_month_paid_elsewhere = (
  SELECT max(month) FROM pay_run
  WHERE company_id = employee.company_id AND locked_at <= employee.created_at AND month > to_char(join_date, 'YYYY-MM')
    AND NOT EXISTS (SELECT FROM pay_line WHERE employee_id = employee.id AND pay_run_id = pay_run.id)
);

-- The month of the locked run that took the request. A leave date belongs to the
-- line of that month or of its own, whichever is later.
ALTER TABLE request ADD COLUMN pay_month text;

UPDATE request SET pay_month = month FROM pay_run WHERE pay_run.id = pay_run_id AND type <> 'leave';

-- Paid leave has no pay_run_id, and could be settled without a lock.
UPDATE request SET pay_month = coalesce(
  (
    SELECT min(month) FROM leave_day JOIN pay_run ON pay_run.id = leave_day.pay_run_id
    WHERE request_id = request.id AND month > to_char(leave_day.date, 'YYYY-MM')
  ),
  (
    SELECT coalesce(min(month) FILTER (WHERE locked_at >= request.decided_at OR id = request.pay_run_id), max(month))
    FROM pay_run
    WHERE company_id = request.company_id AND status = 'locked' AND month >= to_char(request.date, 'YYYY-MM')
  )
)
WHERE type = 'leave' AND status = 'approved' AND NOT EXISTS (
  SELECT FROM leave_day JOIN pay_run USING (company_id)
  WHERE request_id = request.id AND NOT is_settled
    AND pay_run.status = 'locked' AND month >= to_char(leave_day.date, 'YYYY-MM')
) AND EXISTS (
  SELECT FROM pay_run
  WHERE company_id = request.company_id AND status = 'locked' AND month >= to_char(request.date, 'YYYY-MM')
);

-- A taken request may follow the calendar, be repriced or be cancelled: a correction pays the difference.
CREATE TRIGGER request_payment_guard BEFORE UPDATE OF employee_id, type, hours, amount, pay_month, pay_run_id ON request
  FOR EACH ROW WHEN (
    OLD.pay_month IS NOT NULL AND (
      (OLD.employee_id, OLD.type, OLD.hours, OLD.pay_month, coalesce(OLD.pay_run_id, NEW.pay_run_id))
        IS DISTINCT FROM (NEW.employee_id, NEW.type, NEW.hours, NEW.pay_month, NEW.pay_run_id)
      OR OLD.type <> 'mileage' AND OLD.amount IS DISTINCT FROM NEW.amount
    )
  ) EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER request_deletion_guard BEFORE DELETE ON request
  FOR EACH ROW WHEN (OLD.pay_month IS NOT NULL) EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER request_truncate_guard BEFORE TRUNCATE ON request EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER request_pay_run_insertion_guard BEFORE INSERT ON request
  FOR EACH ROW WHEN (NEW.pay_run_id IS NOT NULL) EXECUTE FUNCTION require_draft_pay_run();
CREATE TRIGGER request_pay_run_assignment_guard BEFORE UPDATE OF pay_run_id ON request
  FOR EACH ROW WHEN (NEW.pay_run_id IS DISTINCT FROM OLD.pay_run_id) EXECUTE FUNCTION require_draft_pay_run();

DROP INDEX request_payable_index;
CREATE INDEX request_payable_index ON request (employee_id, type, date)
  WHERE status = 'approved' AND pay_month IS NULL;
CREATE INDEX request_pay_month_index ON request (employee_id, pay_month) WHERE pay_month IS NOT NULL;
CREATE INDEX request_taken_range_index ON request (employee_id, end_date)
  WHERE pay_month IS NOT NULL AND end_date IS NOT NULL;
