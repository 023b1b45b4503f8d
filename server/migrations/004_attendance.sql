CREATE TABLE attendance_record (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  -- The arrival order within one employee, which orders equal device times.
  sequence_number bigint NOT NULL DEFAULT 0,
  kind text NOT NULL CHECK (kind IN ('in', 'out')),
  work_date date NOT NULL,
  device_time timestamptz NOT NULL,
  server_time timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  site_id uuid,
  no_location boolean NOT NULL DEFAULT false,
  outside_site boolean NOT NULL DEFAULT false,
  is_delayed boolean NOT NULL DEFAULT false,
  note text,
  photo_id uuid,
  added_by_id uuid,
  added_reason text,
  voided_by_id uuid,
  voided_reason text,
  idempotency_key text,
  body_hash bytea,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, added_by_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, voided_by_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES work_site (company_id, id),
  CONSTRAINT attendance_record_photo_key FOREIGN KEY (employee_id, photo_id) REFERENCES upload (employee_id, id)
);
CREATE UNIQUE INDEX attendance_record_idempotency_key ON attendance_record (idempotency_key, employee_id)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX attendance_record_time_index ON attendance_record (employee_id, device_time, sequence_number);
CREATE INDEX attendance_record_photo_index ON attendance_record (photo_id) WHERE photo_id IS NOT NULL;

-- One row per work date that has a punch that is not voided. It derives from
-- punches, schedules and employment dates; readers apply holidays and leave.
CREATE TABLE attendance_day (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  date date NOT NULL,
  -- 0: on time. 1: late for the start. 2: also late for the middle of the schedule.
  arrival smallint NOT NULL CHECK (arrival BETWEEN 0 AND 2),
  first_in timestamptz NOT NULL,
  -- The time of the last punch, if that is an "in".
  open_since timestamptz,
  -- Null on a rest day or an untracked date.
  scheduled_end timestamptz,
  PRIMARY KEY (employee_id, date),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
) WITH (
  -- Index-only scans of the current month need its pages vacuumed, at any table size.
  autovacuum_vacuum_insert_scale_factor = 0
);
CREATE INDEX attendance_day_count_index ON attendance_day (company_id, date, scheduled_end, arrival);

-- Every write to an employee's attendance increments `revision`, which makes it
-- both an optimistic concurrency check and a row lock. No row means revision 0.
CREATE TABLE attendance_revision (
  employee_id uuid PRIMARY KEY REFERENCES employee,
  revision bigint NOT NULL
);

-- Equal for people with the same schedule history and employment gaps, who can
-- be counted as a group. The first schedule's effective date has no effect.
ALTER TABLE employee ADD COLUMN calendar_hash bigint NOT NULL GENERATED ALWAYS AS (
  hashtextextended((schedule_overrides #- '{0,effectiveDate}')::text || employment_gaps::text, 0)
) STORED;
