CREATE TABLE upload (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- The target of foreign keys that accept only the same employee's uploads.
  UNIQUE (employee_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);

CREATE TABLE notification (
  id uuid NOT NULL,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN (
    'request_submitted', 'request_approved', 'request_rejected', 'punch_corrected', 'payslip_published'
  )),
  ref_id uuid NOT NULL,
  -- The work date of a corrected punch.
  ref_date date,
  title text NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (employee_id, created_at, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
CREATE INDEX notification_unread_index ON notification (employee_id) WHERE NOT read;
