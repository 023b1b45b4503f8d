-- On the inclusive dates, `delegate_id` also decides the requests that are assigned to `employee_id`.
CREATE TABLE delegation (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  delegate_id uuid NOT NULL CHECK (delegate_id <> employee_id),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, delegate_id) REFERENCES employee (company_id, id)
);
CREATE INDEX delegation_delegate_index ON delegation (delegate_id);

-- These two find the approvers who are unavailable today.
CREATE INDEX employee_without_sign_in_index ON employee (company_id) INCLUDE (id)
  WHERE active AND password_hash IS NULL;
CREATE INDEX request_leave_end_index ON request (company_id, end_date, date)
  WHERE type = 'leave' AND status = 'approved';
