-- Counts the changes, other than punches, that can affect a person's warnings. No row means 0.
CREATE TABLE warning_revision (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  revision bigint NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);

-- While a request is pending, `warnings` is a cache.
ALTER TABLE request
  -- The sum of the owner's warning and attendance revisions when it was computed.
  ADD COLUMN warnings_revision bigint,
  -- When time alone adds a warning.
  ADD COLUMN warnings_expire_at timestamptz;

CREATE INDEX leave_day_company_date_index ON leave_day (company_id, date);
