CREATE DOMAIN money_amount AS numeric CHECK (VALUE >= 0 AND VALUE < 1e12);

CREATE TABLE company (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  -- Stored, so that an update of the runtime's locale data changes no amount.
  currency_digits smallint NOT NULL CHECK (currency_digits BETWEEN 0 AND 3),
  currency_symbol text NOT NULL,
  time_zone text NOT NULL,
  -- [{effectiveDate, workStart, workEnd, workDays, graceMinutes}]
  schedules jsonb NOT NULL CHECK (jsonb_array_length(schedules) > 0),
  break_minutes integer NOT NULL DEFAULT 0 CHECK (break_minutes >= 0),
  ot_multiplier_weekday numeric NOT NULL DEFAULT 1.5 CHECK (ot_multiplier_weekday > 0),
  ot_multiplier_rest_day numeric NOT NULL DEFAULT 2 CHECK (ot_multiplier_rest_day > 0),
  ot_multiplier_holiday numeric NOT NULL DEFAULT 3 CHECK (ot_multiplier_holiday > 0),
  mileage_rate numeric CHECK (mileage_rate > 0),
  monthly_work_days integer NOT NULL DEFAULT 22 CHECK (monthly_work_days BETWEEN 1 AND 31),
  monthly_claim_cap money_amount,
  created_at timestamptz NOT NULL
);

CREATE TABLE employee (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  -- Null until the person sets a password, which activates the account.
  password_hash text,
  role text NOT NULL CHECK (role IN ('staff', 'hr')),
  supervisor_id uuid CHECK (supervisor_id <> id),
  base_salary money_amount NOT NULL,
  monthly_allowances money_amount NOT NULL,
  join_date date NOT NULL,
  added_date date NOT NULL,
  termination_date date,
  -- [{startDate, endDate}], inclusive
  employment_gaps jsonb NOT NULL,
  -- [{effectiveDate, workStart, workEnd, workDays}]; null inherits from the company.
  schedule_overrides jsonb NOT NULL CHECK (jsonb_array_length(schedule_overrides) > 0),
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (active = (termination_date IS NULL)),
  UNIQUE (company_id, id),
  CONSTRAINT employee_company_email_key UNIQUE (email, company_id),
  FOREIGN KEY (company_id, supervisor_id) REFERENCES employee (company_id, id)
);
CREATE UNIQUE INDEX employee_account_email_key ON employee (email)
  WHERE active AND password_hash IS NOT NULL;
CREATE INDEX employee_name_index ON employee (company_id, lower(name), id);
CREATE INDEX employee_supervisor_index ON employee (supervisor_id, lower(name), id);
CREATE INDEX employee_administrator_index ON employee (company_id, created_at, id)
  WHERE role = 'hr' AND active AND password_hash IS NOT NULL;

CREATE TABLE session (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
CREATE INDEX session_employee_index ON session (employee_id);

CREATE TABLE refresh_token (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_token_session_index ON refresh_token (session_id);

-- One row per employee, so a new code cancels the previous one.
CREATE TABLE account_code (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);

CREATE TABLE rate_limit_attempt (
  key_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_attempt_key_index ON rate_limit_attempt (key_hash, expires_at);
