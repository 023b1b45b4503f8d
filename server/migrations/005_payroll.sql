CREATE TABLE pay_run (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  month text NOT NULL CHECK (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  status text NOT NULL CHECK (status IN ('draft', 'locked')),
  version integer NOT NULL,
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
  base numeric NOT NULL,
  allowances numeric NOT NULL,
  overtime_pay numeric NOT NULL,
  claims numeric NOT NULL,
  mileage numeric NOT NULL,
  unpaid_leave_deduction numeric NOT NULL,
  net numeric NOT NULL,
  CHECK (net = base + allowances + overtime_pay + claims + mileage - unpaid_leave_deduction),
  UNIQUE (employee_id, pay_run_id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_run (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
