ALTER TABLE leave_type ADD COLUMN requires_attachment boolean NOT NULL DEFAULT false;
UPDATE leave_type SET terms = terms || '{
  "carryOverLimit": [{"effectiveDate": "1950-01-01", "value": 0}],
  "isProrated": [{"effectiveDate": "1950-01-01", "value": false}]
}';

-- Limits the days carried into `year`, for a balance that was set below them.
ALTER TABLE leave_entitlement ADD COLUMN max_carried_over numeric CHECK (max_carried_over >= 0);

-- The parts of approved leave that were cancelled, as [{startDate, endDate}].
ALTER TABLE request ADD COLUMN cancelled_ranges jsonb;

-- Requests follow the calendar in locked months too, and the next run pays the difference.
DROP TRIGGER leave_day_payment_guard ON leave_day;
DROP TRIGGER request_payment_guard ON request;
CREATE TRIGGER request_payment_guard
  BEFORE UPDATE OF pay_run_id, employee_id, type, date, hours OR DELETE ON request
  FOR EACH ROW WHEN (OLD.pay_run_id IS NOT NULL) EXECUTE FUNCTION reject_locked_pay_change();
DROP TRIGGER request_pay_run_assignment_guard ON request;
CREATE TRIGGER request_pay_run_assignment_guard BEFORE INSERT OR UPDATE OF pay_run_id ON request
  FOR EACH ROW WHEN (NEW.pay_run_id IS NOT NULL) EXECUTE FUNCTION require_draft_pay_run();

-- `leave_day` now holds only the dates that a balance is charged for.
WITH removed_day AS (
  DELETE FROM leave_day USING holiday
  WHERE holiday.company_id = leave_day.company_id AND holiday.date = leave_day.date
  RETURNING request_id, CASE part WHEN 'full' THEN 1 ELSE 0.5 END AS length
)
UPDATE request SET days = days - removed.length
FROM (SELECT request_id, sum(length) AS length FROM removed_day GROUP BY request_id) removed
WHERE id = removed.request_id;

-- Overtime can have a multiplier that the settings no longer give its date. Each
-- such value becomes a superseded term, with a negative version that selects it.
CREATE TEMPORARY TABLE former_multiplier AS
SELECT request.id, request.company_id, field, multiplier,
  -dense_rank() OVER (PARTITION BY request.company_id ORDER BY field, multiplier) AS terms_version
FROM request
JOIN company ON company.id = request.company_id
JOIN employee ON employee.id = request.employee_id
CROSS JOIN LATERAL (
  SELECT CASE
    WHEN EXISTS (SELECT FROM holiday WHERE company_id = company.id AND date = request.date)
      THEN 'otMultiplierHoliday'
    WHEN coalesce(
      get_term(employee.terms -> 'workDays', request.date, NULL),
      get_term(company.terms -> 'workDays', request.date, NULL)
    )::jsonb @> to_jsonb(extract(isodow FROM request.date))
      THEN 'otMultiplierWeekday'
    ELSE 'otMultiplierRestDay'
  END AS field
) day_kind
WHERE type = 'overtime' AND status IN ('pending', 'approved')
  AND multiplier <> get_term(company.terms -> field, request.date, NULL)::numeric;

UPDATE request SET terms_version = former_multiplier.terms_version
FROM former_multiplier WHERE request.id = former_multiplier.id;

UPDATE company SET terms = terms || (
  SELECT jsonb_object_agg(term, terms -> term || (
    SELECT jsonb_agg(jsonb_build_object(
      'effectiveDate', '1950-01-01',
      'value', CASE field WHEN term THEN to_jsonb(multiplier) ELSE terms -> term -> 0 -> 'value' END,
      'supersededAt', former.terms_version + 1
    ) ORDER BY former.terms_version DESC)
    FROM (SELECT DISTINCT field, multiplier, terms_version FROM former_multiplier WHERE company_id = company.id) former
  ))
  FROM unnest('{otMultiplierWeekday,otMultiplierRestDay,otMultiplierHoliday}'::text[]) term
)
WHERE id IN (SELECT company_id FROM former_multiplier);

DROP TABLE former_multiplier;
