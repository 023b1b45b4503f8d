CREATE TABLE attendance_record (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('in', 'out')),
  work_date date NOT NULL,
  device_time timestamptz NOT NULL,
  server_time timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  site_id uuid,
  no_location boolean NOT NULL,
  outside_site boolean NOT NULL,
  is_delayed boolean NOT NULL,
  is_voided boolean NOT NULL DEFAULT false,
  note text,
  photo_id uuid,
  corrected_by_id uuid,
  correction_reason text,
  idempotency_key text,
  body_hash bytea,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, corrected_by_id) REFERENCES employee (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES work_site (company_id, id),
  FOREIGN KEY (employee_id, photo_id) REFERENCES upload (employee_id, id)
);
CREATE UNIQUE INDEX attendance_record_idempotency_key ON attendance_record (employee_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX attendance_record_date_index ON attendance_record (employee_id, work_date);
CREATE INDEX attendance_record_photo_index ON attendance_record (photo_id) WHERE photo_id IS NOT NULL;
