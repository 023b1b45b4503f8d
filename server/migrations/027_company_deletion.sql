-- A company that nobody can open any more, until its rows and files are purged.
-- It outlives the company row, so it has no foreign key.
CREATE TABLE deleted_company (id uuid PRIMARY KEY);

CREATE FUNCTION is_company_purge(operation text, company_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF operation <> 'DELETE' THEN
    RETURN false;
  END IF;
  RETURN EXISTS (SELECT FROM deleted_company WHERE id = company_id);
END $$;

-- Each guard exempts a purge, and nothing else.
CREATE OR REPLACE FUNCTION reject_locked_pay_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF is_company_purge(TG_OP, OLD.company_id) THEN
    RETURN OLD;
  END IF;
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s on %s would change a locked pay run', TG_OP, TG_TABLE_NAME);
END $$;

CREATE OR REPLACE FUNCTION require_draft_pay_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'locked' IN (SELECT status FROM pay_run WHERE id IN (OLD.pay_run_id, NEW.pay_run_id) FOR SHARE)
    AND NOT is_company_purge(TG_OP, OLD.company_id)
  THEN
    RAISE integrity_constraint_violation
      USING MESSAGE = format('%s.pay_run_id refers to a locked pay run', TG_TABLE_NAME);
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE OR REPLACE FUNCTION reject_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF is_company_purge(TG_OP, OLD.company_id) THEN
    RETURN OLD;
  END IF;
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s on %s, which is append-only', TG_OP, TG_TABLE_NAME);
END $$;

-- Without an index, deleting one referenced row scans the referencing table of every company.
CREATE INDEX attendance_record_added_by_index ON attendance_record (added_by_id) WHERE added_by_id IS NOT NULL;
CREATE INDEX attendance_record_voided_by_index ON attendance_record (voided_by_id) WHERE voided_by_id IS NOT NULL;
CREATE INDEX attendance_record_site_index ON attendance_record (site_id) WHERE site_id IS NOT NULL;
CREATE INDEX attendance_record_nearest_site_index ON attendance_record (nearest_site_id)
  WHERE nearest_site_id IS NOT NULL;
CREATE INDEX request_approver_index ON request (approver_id);
CREATE INDEX request_decided_by_index ON request (decided_by_id) WHERE decided_by_id IS NOT NULL;
CREATE INDEX request_leave_type_index ON request (leave_type_id) WHERE leave_type_id IS NOT NULL;
CREATE INDEX request_category_index ON request (category_id) WHERE category_id IS NOT NULL;
CREATE INDEX request_vehicle_type_index ON request (vehicle_type_id) WHERE vehicle_type_id IS NOT NULL;
CREATE INDEX request_pay_run_index ON request (pay_run_id) WHERE pay_run_id IS NOT NULL;
CREATE INDEX request_event_actor_index ON request_event (actor_id);
CREATE INDEX request_attachment_employee_index ON request_attachment (employee_id);
CREATE INDEX leave_day_leave_type_index ON leave_day (leave_type_id);
CREATE INDEX leave_entitlement_leave_type_index ON leave_entitlement (leave_type_id);
CREATE INDEX opening_distance_vehicle_type_index ON opening_distance (vehicle_type_id);
CREATE INDEX pay_correction_pay_run_index ON pay_correction (pay_run_id);
