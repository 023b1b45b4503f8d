CREATE TABLE audit_event (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Null for a change that a date causes, such as the end of a last day.
  actor_id uuid,
  -- The person whose History lists the event.
  employee_id uuid,
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid,
  subject_name text,
  -- [{field, oldValue, newValue, effectiveDate?, isRemoval?}]
  changes jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, sequence_number),
  FOREIGN KEY (company_id, actor_id) REFERENCES employee (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);
CREATE INDEX audit_event_employee_index ON audit_event (employee_id, sequence_number);
CREATE INDEX audit_event_actor_index ON audit_event (actor_id);

CREATE TRIGGER audit_event_change_guard BEFORE UPDATE OR DELETE ON audit_event
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_history_change();

-- The record that an administrator's POST with an idempotency key added.
CREATE TABLE idempotent_addition (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  body_hash bytea NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (company_id, idempotency_key)
);
