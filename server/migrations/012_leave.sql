ALTER TABLE leave_type
  ADD COLUMN requires_attachment boolean NOT NULL DEFAULT false,
  -- Null for a type that version 1.0.0 stored.
  ADD COLUMN added_date date;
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
DROP TRIGGER request_pay_run_assignment_guard ON request;

-- Version 1.0.0 fixed a request's dates at its submission. Those after the latest
-- locked month are allocated again. Those before the join date stay, because
-- that date defaults to the day on which the person was added.
CREATE TEMPORARY TABLE unlocked_leave_date AS
SELECT request.id AS request_id, leave_date,
  includes_date(employment_periods, leave_date) AND to_jsonb(extract(isodow FROM leave_date)) <@ coalesce(
    get_term(employee.terms -> 'workDays', leave_date, NULL), get_term(company.terms -> 'workDays', leave_date, NULL)
  )::jsonb AS is_scheduled
FROM request
  JOIN company ON company.id = request.company_id
  JOIN employee ON employee.id = request.employee_id,
  LATERAL (SELECT date + generate_series(0, end_date - date) AS leave_date) dates
WHERE type = 'leave' AND status IN ('pending', 'approved') AND leave_date >= join_date AND NOT EXISTS (
  SELECT FROM pay_run WHERE company_id = company.id AND status = 'locked' AND month >= to_char(leave_date, 'YYYY-MM')
);

DELETE FROM leave_day USING unlocked_leave_date unlocked
WHERE unlocked.request_id = leave_day.request_id AND leave_date = date AND NOT is_scheduled;

-- The unique indexes give each half of a date to the first row that asks for it.
INSERT INTO leave_day (company_id, request_id, employee_id, leave_type_id, date, part, is_approved)
SELECT company_id, id, employee_id, leave_type_id, leave_date, part, status = 'approved'
FROM unlocked_leave_date JOIN request ON id = request_id,
  unnest(CASE WHEN half_day THEN ARRAY[half_day_part] ELSE '{full,first,second}' END) part
WHERE is_scheduled
ORDER BY status <> 'approved', submitted_at, id, part <> 'full'
ON CONFLICT DO NOTHING;

-- `leave_day` now holds only the dates that a balance is charged for.
DELETE FROM leave_day USING holiday WHERE holiday.company_id = leave_day.company_id AND holiday.date = leave_day.date;

UPDATE request SET days = total.days
FROM (
  SELECT id, coalesce(sum(CASE WHEN part = 'full' THEN 1 WHEN part <> 'full' THEN 0.5 END), 0) AS days
  FROM request LEFT JOIN leave_day ON request_id = id
  WHERE type = 'leave' AND status IN ('pending', 'approved') GROUP BY id
) total
WHERE total.id = request.id AND total.days <> request.days;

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
