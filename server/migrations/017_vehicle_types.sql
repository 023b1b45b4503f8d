ALTER TABLE company ADD COLUMN distance_unit text NOT NULL DEFAULT 'km' CHECK (distance_unit IN ('km', 'mi'));

-- A company's first vehicle type has the company's id, and is never archived.
CREATE TABLE vehicle_type (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  reset_period text NOT NULL DEFAULT 'year' CHECK (reset_period IN ('month', 'year')),
  year_start text NOT NULL DEFAULT '01-01' CHECK (year_start ~ '^\d\d-\d\d$'),
  -- {tiers: history}. domain/src/mileage/rates.js describes it.
  terms jsonb NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  CHECK (id <> company_id OR NOT is_archived),
  UNIQUE (company_id, id)
);

INSERT INTO vehicle_type (id, company_id, name, terms)
SELECT id, id, 'Car', jsonb_build_object('tiers', jsonb_build_array(jsonb_build_object(
  'effectiveDate', '1950-01-01',
  'value', CASE WHEN rate <> 'null' THEN jsonb_build_array(jsonb_build_object('upTo', NULL, 'rate', rate)) END
)))
FROM company, LATERAL (SELECT terms #> '{mileageRate,0,value}') stored (rate);

-- Distance driven outside Tallyday. It counts first in the period that contains its date.
CREATE TABLE opening_distance (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  vehicle_type_id uuid NOT NULL,
  date date NOT NULL,
  distance numeric NOT NULL CHECK (distance > 0),
  PRIMARY KEY (employee_id, vehicle_type_id, date),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, vehicle_type_id) REFERENCES vehicle_type (company_id, id)
);
