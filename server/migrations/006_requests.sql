CREATE TABLE request (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  approver_id uuid,
  decided_by_id uuid,
  type text NOT NULL CHECK (type IN ('leave', 'claim', 'overtime', 'mileage')),
  status text NOT NULL CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn')),
  version integer NOT NULL,
  date date,
  reason text,
  comment text,
  warnings jsonb NOT NULL DEFAULT '[]',
  amount money_amount,
  -- Mileage
  from_place text,
  to_place text,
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
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, approver_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, decided_by_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_type (company_id, id),
  FOREIGN KEY (company_id, category_id) REFERENCES claim_category (company_id, id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id)
);
CREATE UNIQUE INDEX request_idempotency_key ON request (employee_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX request_approver_queue_index ON request (approver_id, submitted_at, id)
  WHERE status = 'pending';
CREATE INDEX request_company_queue_index ON request (company_id, submitted_at, id)
  WHERE status = 'pending';

CREATE TABLE request_attachment (
  company_id uuid NOT NULL,
  request_id uuid NOT NULL,
  position smallint NOT NULL,
  employee_id uuid NOT NULL,
  upload_id uuid NOT NULL,
  PRIMARY KEY (request_id, position),
  FOREIGN KEY (company_id, request_id) REFERENCES request (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (employee_id, upload_id) REFERENCES upload (employee_id, id)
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
