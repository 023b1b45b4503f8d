CREATE TABLE work_site (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m > 0),
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id)
);

CREATE TABLE leave_type (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  yearly_days numeric CHECK (yearly_days >= 0),
  allow_half_day boolean NOT NULL DEFAULT true,
  is_paid boolean NOT NULL DEFAULT true,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id)
);

CREATE TABLE claim_category (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  cap_per_claim money_amount,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id)
);

CREATE TABLE holiday (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  date date NOT NULL,
  name text NOT NULL,
  CONSTRAINT holiday_date_key UNIQUE (company_id, date)
);
