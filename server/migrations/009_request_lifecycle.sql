-- A request's timeline. Rows are appended in the transaction of their change.
CREATE TABLE request_event (
  request_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  kind text NOT NULL,
  -- The request's status after the event.
  status text NOT NULL,
  actor_id uuid NOT NULL,
  comment text,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  PRIMARY KEY (request_id, sequence_number),
  FOREIGN KEY (company_id, request_id) REFERENCES request (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, actor_id) REFERENCES employee (company_id, id)
);

INSERT INTO request_event (request_id, company_id, kind, status, actor_id, created_at)
SELECT id, company_id, 'submitted', 'pending', employee_id, submitted_at FROM request WHERE status <> 'draft';

INSERT INTO request_event (request_id, company_id, kind, status, actor_id, comment, created_at)
SELECT id, company_id, status, status, coalesce(decided_by_id, employee_id), comment, coalesce(decided_at, withdrawn_at)
FROM request WHERE status NOT IN ('draft', 'pending');

CREATE FUNCTION reject_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s on %s, which is append-only', TG_OP, TG_TABLE_NAME);
END $$;

-- A cascading delete runs inside a trigger, and is allowed.
CREATE TRIGGER request_event_change_guard BEFORE UPDATE OR DELETE ON request_event
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_history_change();

ALTER TABLE request DROP CONSTRAINT request_consistency_check, DROP COLUMN withdrawn_at;

CREATE OR REPLACE FUNCTION is_consistent_request(r request) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN r.status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn')
    AND num_nonnulls(r.decided_by_id, r.decided_at) = CASE WHEN r.status IN ('approved', 'rejected') THEN 2 ELSE 0 END
    AND (r.pay_run_id IS NULL OR r.status = 'approved')
    AND (r.status = 'draft' OR num_nulls(r.approver_id, r.submitted_at, r.date) = 0);
END $$;

-- A new type replaces request_type_check, and adds its own columns and check.
ALTER TABLE request
  ADD CONSTRAINT request_consistency_check CHECK (is_consistent_request(request)),
  ADD CONSTRAINT request_type_check CHECK (type = ANY ('{mileage,leave,claim,overtime}')),
  ADD CONSTRAINT request_mileage_check CHECK (
    type <> 'mileage' OR status = 'draft' OR num_nulls(from_place, to_place, km, rate, amount) = 0),
  ADD CONSTRAINT request_leave_check CHECK (
    type <> 'leave' OR status = 'draft' OR num_nulls(leave_type_id, end_date, days) = 0 AND end_date >= date),
  ADD CONSTRAINT request_claim_check CHECK (
    type <> 'claim' OR status = 'draft' OR num_nulls(category_id, amount) = 0),
  ADD CONSTRAINT request_overtime_check CHECK (
    type <> 'overtime' OR status = 'draft' OR num_nulls(start_at, end_at, hours, multiplier) = 0 AND end_at > start_at);

DROP INDEX request_payable_index;
CREATE INDEX request_payable_index ON request (employee_id, type, date)
  WHERE status = 'approved' AND pay_run_id IS NULL;

ALTER TRIGGER request_stamp_guard ON request RENAME TO request_pay_run_assignment_guard;
ALTER TRIGGER leave_day_stamp_guard ON leave_day RENAME TO leave_day_pay_run_assignment_guard;

-- Clients show a kind that they do not know as a generic row.
ALTER TABLE notification DROP CONSTRAINT notification_kind_check;
