CREATE TABLE request (
  id uuid NOT NULL,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  approver_id uuid,
  decided_by_id uuid,
  type text NOT NULL,
  status text NOT NULL,
  version integer NOT NULL,
  -- For leave, the first date.
  date date,
  -- For a trip, the purpose.
  reason text,
  comment text,
  warnings jsonb NOT NULL DEFAULT '[]',
  amount money_amount,
  -- Mileage
  from_place text,
  to_place text,
  -- normalizePlace() of the two places, set at submission.
  from_key text COLLATE "C",
  to_key text COLLATE "C",
  km numeric,
  is_round_trip boolean,
  odometer_start numeric,
  odometer_end numeric,
  rate numeric,
  -- Leave
  leave_type_id uuid,
  end_date date,
  half_day boolean,
  half_day_part text,
  days numeric,
  -- Claim
  category_id uuid,
  -- Overtime
  start_time text,
  end_time text,
  ends_next_day boolean,
  start_at timestamptz,
  end_at timestamptz,
  hours numeric,
  multiplier numeric,
  pay_run_id uuid,
  idempotency_key text,
  body_hash bytea,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  decided_at timestamptz,
  withdrawn_at timestamptz,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, approver_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, decided_by_id) REFERENCES employee (company_id, id),
  CONSTRAINT request_leave_type_fkey FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_type (company_id, id),
  CONSTRAINT request_category_fkey FOREIGN KEY (company_id, category_id) REFERENCES claim_category (company_id, id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id)
);

-- PostgreSQL parses a CHECK expression for every statement, but a function only
-- once per connection.
CREATE FUNCTION is_consistent_request(r request) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN r.type IN ('leave', 'claim', 'overtime', 'mileage')
    AND r.status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn')
    AND num_nonnulls(r.decided_by_id, r.decided_at) = CASE WHEN r.status IN ('approved', 'rejected') THEN 2 ELSE 0 END
    AND (r.withdrawn_at IS NOT NULL) = (r.status = 'withdrawn')
    AND (r.pay_run_id IS NULL OR r.status = 'approved')
    AND (r.status = 'draft' OR num_nulls(r.approver_id, r.submitted_at, r.date) = 0 AND CASE r.type
      WHEN 'mileage' THEN num_nulls(r.from_place, r.to_place, r.rate, r.amount) = 0 AND r.km > 0 AND r.km <= 1000
      WHEN 'leave' THEN r.leave_type_id IS NOT NULL AND r.end_date >= r.date AND r.days > 0
      WHEN 'claim' THEN r.category_id IS NOT NULL AND r.amount > 0
      ELSE r.multiplier IS NOT NULL AND r.end_at > r.start_at AND r.hours BETWEEN 0.5 AND 12
    END IS TRUE);
END $$;
ALTER TABLE request ADD CONSTRAINT request_consistency_check CHECK (is_consistent_request(request));

CREATE UNIQUE INDEX request_idempotency_key ON request (employee_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX request_approver_queue_index ON request (approver_id, submitted_at, id)
  WHERE status = 'pending';
CREATE INDEX request_company_queue_index ON request (company_id, submitted_at, id)
  WHERE status = 'pending';
-- A list reads one page for each status and type and merges them, so a rare
-- filter costs no more than a common one.
CREATE INDEX request_employee_created_index ON request (employee_id, status, type, created_at, id);
CREATE INDEX request_employee_date_index ON request (employee_id, status, type, date, id);
CREATE INDEX request_company_date_index ON request (company_id, status, type, date, id)
  INCLUDE (amount, hours) WHERE status <> 'draft';
CREATE INDEX request_route_index ON request (employee_id, from_key, to_key, status, date)
  INCLUDE (company_id, km, is_round_trip) WHERE from_key IS NOT NULL;
CREATE INDEX request_odometer_index ON request (employee_id, odometer_end)
  WHERE odometer_end IS NOT NULL;

CREATE TABLE request_attachment (
  company_id uuid NOT NULL,
  request_id uuid NOT NULL,
  position smallint NOT NULL,
  employee_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  PRIMARY KEY (request_id, position),
  FOREIGN KEY (company_id, request_id) REFERENCES request (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  CONSTRAINT request_attachment_upload_fkey FOREIGN KEY (employee_id, upload_id) REFERENCES upload (employee_id, id)
);
CREATE INDEX request_attachment_upload_index ON request_attachment (upload_id);

-- One row per working date of a pending or approved leave request. A row whose
-- date later becomes a holiday stays, and readers exclude it.
CREATE TABLE leave_day (
  company_id uuid NOT NULL,
  request_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  date date NOT NULL,
  part text NOT NULL CHECK (part IN ('full', 'first', 'second')),
  is_approved boolean NOT NULL DEFAULT false,
  pay_run_id uuid,
  PRIMARY KEY (request_id, date),
  UNIQUE (employee_id, date, part),
  FOREIGN KEY (company_id, request_id) REFERENCES request (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_type (company_id, id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id)
);
-- A full day takes both halves of its date.
CREATE UNIQUE INDEX leave_day_first_half_key ON leave_day (employee_id, date) WHERE part <> 'second';
CREATE UNIQUE INDEX leave_day_second_half_key ON leave_day (employee_id, date) WHERE part <> 'first';

-- Replaces the leave type's yearly_days for one person and year.
CREATE TABLE leave_entitlement (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  year integer NOT NULL,
  entitled numeric NOT NULL CHECK (entitled >= 0),
  PRIMARY KEY (employee_id, leave_type_id, year),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_type (company_id, id)
);
