-- A cancellation is a request about another, its target. `date` and `end_date` select the part to cancel.
ALTER TABLE request
  ADD COLUMN target_request_id uuid,
  ADD COLUMN target_type text,
  -- That part in words, for lists and for a decider who may not open the target.
  ADD COLUMN target_summary text,
  ADD FOREIGN KEY (company_id, target_request_id) REFERENCES request (company_id, id),
  DROP CONSTRAINT request_type_check,
  ADD CONSTRAINT request_type_check CHECK (
    type = ANY ('{mileage,leave,claim,overtime,punch_correction,cancellation}')),
  ADD CONSTRAINT request_cancellation_check CHECK (
    type <> 'cancellation' OR num_nulls(target_request_id, target_type, target_summary, end_date) = 0);

CREATE INDEX request_target_index ON request (target_request_id) WHERE target_request_id IS NOT NULL;

-- A cancelled request keeps its decision, and the run that paid it.
CREATE OR REPLACE FUNCTION is_consistent_request(r request) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN r.status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn', 'cancelled')
    AND num_nonnulls(r.decided_by_id, r.decided_at)
      = CASE WHEN r.status IN ('approved', 'rejected', 'cancelled') THEN 2 ELSE 0 END
    AND (r.pay_run_id IS NULL OR r.status IN ('approved', 'cancelled'))
    AND (r.status = 'draft' OR num_nulls(r.approver_id, r.submitted_at, r.date) = 0);
END $$;
