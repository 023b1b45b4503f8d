-- Version 1.0.0 overwrote its terms. Each locked month gets them back from its
-- lines, and the stored values apply from the first unlocked month.
CREATE TEMPORARY TABLE locked_run AS
SELECT id, company_id, month, locked_at, to_date(month, 'YYYY-MM') AS start_date FROM pay_run WHERE status = 'locked';
CREATE INDEX ON locked_run (company_id);

CREATE TEMPORARY TABLE locked_company AS
SELECT company_id, max(month) AS last_month, (max(start_date) + interval '1 month')::date AS unlocked_date
FROM locked_run GROUP BY company_id;

-- owner_id is a company, an employee or a leave type.
CREATE TEMPORARY TABLE stored_term AS
SELECT id AS owner_id, field, terms -> field -> 0 -> 'value' AS value, unlocked_date
FROM (
  SELECT id, id AS company_id, terms, '{monthlyWorkDays,breakMinutes,monthlyClaimCap}'::text[] AS fields FROM company
  UNION ALL SELECT id, company_id, terms, '{baseSalary,monthlyAllowances}' FROM employee
  UNION ALL SELECT id, company_id, terms, '{isPaid}' FROM leave_type
) owner JOIN locked_company USING (company_id), unnest(fields) field;

CREATE TEMPORARY TABLE dated_term AS SELECT owner_id, field, unlocked_date AS effective_date, value FROM stored_term;
ANALYZE locked_run, locked_company, stored_term;

INSERT INTO dated_term
SELECT DISTINCT owner_id, field, start_date, to_jsonb(value)
FROM pay_line JOIN locked_run ON locked_run.id = pay_run_id, LATERAL (
  VALUES (employee_id, 'baseSalary', trim_scale(base_salary)),
    (employee_id, 'monthlyAllowances', trim_scale(monthly_allowances)),
    (pay_line.company_id, 'monthlyWorkDays', monthly_work_days)
) term (owner_id, field, value);

-- A line's minutes are those of the schedule at its lock, less the break. A schedule
-- has a date and no time, so those of the adjacent dates are candidates too.
INSERT INTO dated_term
SELECT DISTINCT ON (locked_run.id) owner_id, field, start_date, to_jsonb(break_minutes)
FROM locked_run
  JOIN company ON company.id = locked_run.company_id
  JOIN stored_term ON owner_id = company.id AND field = 'breakMinutes'
  JOIN pay_line ON pay_run_id = locked_run.id
  JOIN employee ON employee.id = employee_id,
  generate_series(-1, 1) day_offset,
  LATERAL (
    SELECT (1440 + sum(sign * extract(epoch FROM coalesce(
      get_term(employee.terms -> term, locked_at::date + day_offset, NULL),
      get_term(company.terms -> term, locked_at::date + day_offset, NULL)
    )::time) / 60))::integer % 1440 - daily_work_minutes AS break_minutes
    FROM (VALUES ('workStart', -1), ('workEnd', 1)) boundary (term, sign)
  ) candidate
WHERE break_minutes >= 0
GROUP BY locked_run.id, owner_id, field, start_date, break_minutes, value
ORDER BY locked_run.id, to_jsonb(break_minutes) = value DESC, count(*) DESC, min(day_offset);

-- A line with an excess was paid exactly the cap. Without one, the cap was at least the most paid.
INSERT INTO dated_term
SELECT owner_id, field, start_date, coalesce(
  to_jsonb(max(paid_total) FILTER (WHERE has_excess)),
  CASE value WHEN 'null' THEN value ELSE greatest(value, to_jsonb(max(paid_total))) END
)
FROM locked_run
  JOIN stored_term ON owner_id = company_id AND field = 'monthlyClaimCap'
  LEFT JOIN (
    SELECT pay_run_id, trim_scale(sum(paid_amount)) AS paid_total, bool_or(paid_amount < amount) AS has_excess
    FROM request WHERE paid_amount IS NOT NULL AND pay_month = to_char(date, 'YYYY-MM')
    GROUP BY pay_run_id, employee_id
  ) claims ON pay_run_id = locked_run.id
GROUP BY owner_id, field, start_date, value;

INSERT INTO dated_term
SELECT leave_type.id, 'isPaid', start_date, coalesce(to_jsonb(is_paid), terms -> 'isPaid' -> 0 -> 'value')
FROM leave_type JOIN locked_run USING (company_id) LEFT JOIN (
  SELECT leave_day.leave_type_id, to_char(leave_day.date, 'YYYY-MM') AS month,
    bool_and(leave_day.pay_run_id IS NULL) AS is_paid
  FROM leave_day JOIN request ON request.id = request_id JOIN employee ON employee.id = request.employee_id
  WHERE is_settled AND pay_month <= to_char(leave_day.date, 'YYYY-MM')
    AND includes_date(employment_periods, leave_day.date)
  GROUP BY 1, 2
) outcome ON leave_type_id = leave_type.id AND outcome.month = locked_run.month;

CREATE TEMPORARY TABLE restored_terms AS
SELECT owner_id, jsonb_object_agg(field, history) AS histories
FROM (
  SELECT owner_id, field, jsonb_agg(jsonb_build_object(
    'effectiveDate', CASE WHEN previous_value IS NULL THEN '1950-01-01' ELSE effective_date END, 'value', value
  ) ORDER BY effective_date) AS history
  FROM (
    SELECT *, lag(value) OVER (PARTITION BY owner_id, field ORDER BY effective_date) AS previous_value FROM dated_term
  ) entry
  WHERE value IS DISTINCT FROM previous_value
  GROUP BY owner_id, field HAVING count(*) > 1
) term
GROUP BY owner_id;

UPDATE company SET terms = terms || histories FROM restored_terms WHERE owner_id = id;
UPDATE employee SET terms = terms || histories FROM restored_terms WHERE owner_id = id;

-- The restored paid flags apply only to requests that already exist.
UPDATE company SET terms_version = terms_version + 1;
UPDATE leave_type SET terms = jsonb_set(leave_type.terms, '{isPaid}', (leave_type.terms -> 'isPaid') || (
  SELECT jsonb_agg(entry || jsonb_build_object('supersededAt', terms_version) ORDER BY entry ->> 'effectiveDate')
  FROM jsonb_array_elements(histories -> 'isPaid') entry
))
FROM restored_terms, company WHERE owner_id = leave_type.id AND company.id = company_id;

-- The inputs behind an employee's lines up to last_month, as they were at the
-- upgrade. domain/src/pay/baselineLine.js measures later changes against them.
CREATE TABLE pay_baseline (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  last_month text NOT NULL,
  company_terms jsonb NOT NULL,
  employee_terms jsonb NOT NULL,
  employment_periods jsonb NOT NULL,
  holiday_dates date[] NOT NULL,
  -- {month of the line: [the source of each working date of leave that is unpaid or was deducted]}
  leave_sources jsonb NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);

INSERT INTO pay_baseline
SELECT employee.id, company.id, last_month, company.terms, employee.terms, employment_periods,
  ARRAY(SELECT date FROM holiday WHERE company_id = company.id AND date < unlocked_date),
  (
    SELECT coalesce(jsonb_object_agg(month, sources), '{}') FROM (
      SELECT greatest(pay_month, to_char(leave_date, 'YYYY-MM')) AS month, jsonb_agg(jsonb_build_object(
        'requestId', request.id, 'type', type, 'date', leave_date,
        'days', CASE WHEN half_day THEN 0.5 ELSE 1 END, 'isPaid', is_paid
      )) AS sources
      FROM request JOIN leave_type ON leave_type.id = leave_type_id,
        LATERAL (SELECT date + generate_series(0, end_date - date) AS leave_date) dates,
        LATERAL (SELECT get_term(leave_type.terms -> 'isPaid', leave_date, request.terms_version)::boolean AS is_paid) flag
      WHERE employee_id = employee.id AND pay_month IS NOT NULL AND leave_date < unlocked_date
        AND (NOT is_paid OR pay_run_id IS NOT NULL)
        AND includes_date(employment_periods, leave_date)
        AND NOT EXISTS (SELECT FROM holiday WHERE company_id = company.id AND date = leave_date)
        AND to_jsonb(extract(isodow FROM leave_date)) <@ coalesce(
          get_term(employee.terms -> 'workDays', leave_date, NULL), get_term(company.terms -> 'workDays', leave_date, NULL)
        )::jsonb
      GROUP BY 1
    ) line
  )
FROM employee JOIN locked_company USING (company_id) JOIN company ON company.id = company_id;

DROP TABLE locked_run, locked_company, stored_term, dated_term, restored_terms;

-- request.pay_month says which line a leave date belongs to.
DROP TRIGGER leave_day_truncate_guard ON leave_day;
ALTER TABLE leave_day DROP COLUMN is_settled CASCADE, DROP COLUMN pay_run_id CASCADE;
