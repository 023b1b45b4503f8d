CREATE TABLE pay_run (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  month text NOT NULL CHECK (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  status text NOT NULL CHECK (status IN ('draft', 'locked')),
  version integer NOT NULL,
  company_name text NOT NULL,
  currency text NOT NULL,
  currency_symbol text NOT NULL,
  currency_digits smallint NOT NULL,
  employee_count integer NOT NULL,
  net_total money_amount NOT NULL,
  -- SHA-256 of the calculation's result. Locking recalculates and compares it.
  content_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  locked_at timestamptz,
  CHECK ((status = 'locked') = (locked_at IS NOT NULL)),
  UNIQUE (company_id, id),
  UNIQUE (company_id, month)
);

CREATE TABLE pay_line (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  pay_run_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  employee_name text NOT NULL,
  employee_email text NOT NULL,
  base_salary money_amount NOT NULL,
  monthly_allowances money_amount NOT NULL,
  monthly_work_days integer NOT NULL,
  daily_work_minutes integer NOT NULL,
  daily_rate numeric NOT NULL,
  hourly_rate numeric NOT NULL,
  -- {employedDays, totalDays}; null for a full month.
  proration json,
  base money_amount NOT NULL,
  allowances money_amount NOT NULL,
  overtime_pay money_amount NOT NULL,
  claims money_amount NOT NULL,
  claims_over_cap money_amount NOT NULL,
  mileage money_amount NOT NULL,
  unpaid_leave_deduction money_amount NOT NULL CHECK (unpaid_leave_deduction <= base),
  net money_amount NOT NULL,
  -- [{requestId, type, date, isCarriedOver, description, …quantity}]
  items json NOT NULL,
  CHECK (net = base + allowances + overtime_pay + claims + mileage - unpaid_leave_deduction),
  UNIQUE (employee_id, pay_run_id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
CREATE INDEX pay_line_name_index ON pay_line (pay_run_id, lower(employee_name), id);

CREATE FUNCTION reject_locked_pay_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s on %s would change a locked pay run', TG_OP, TG_TABLE_NAME);
END $$;

-- For tables with a pay_run_id. FOR SHARE waits for a lock that is in progress.
CREATE FUNCTION require_draft_pay_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'locked' IN (SELECT status FROM pay_run WHERE id IN (OLD.pay_run_id, NEW.pay_run_id) FOR SHARE) THEN
    RAISE integrity_constraint_violation
      USING MESSAGE = format('%s.pay_run_id refers to a locked pay run', TG_TABLE_NAME);
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER pay_run_insert_guard BEFORE INSERT ON pay_run
  FOR EACH ROW WHEN (NEW.status = 'locked') EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER pay_run_change_guard BEFORE UPDATE OR DELETE ON pay_run
  FOR EACH ROW WHEN (OLD.status = 'locked') EXECUTE FUNCTION reject_locked_pay_change();
CREATE TRIGGER pay_line_change_guard BEFORE INSERT OR UPDATE OR DELETE ON pay_line
  FOR EACH ROW EXECUTE FUNCTION require_draft_pay_run();
CREATE TRIGGER pay_line_truncate_guard BEFORE TRUNCATE ON pay_line
  EXECUTE FUNCTION reject_locked_pay_change();
