-- `terms` is {field: [{effectiveDate, value, supersededAt?}]}. domain/src/terms/history.js describes it.
CREATE FUNCTION get_term(history jsonb, on_date date, as_of integer) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT jsonb_path_query_array(
    history,
    '$[*] ? (@.effectiveDate <= $date && (!exists(@.supersededAt) || $asOf < @.supersededAt)).value',
    jsonb_build_object('date', greatest(on_date, '1950-01-01'), 'asOf', as_of)
  ) ->> -1
$$;

-- A cast from text depends on DateStyle, so a generated column cannot use it.
CREATE FUNCTION parse_iso_date(value text) RETURNS date LANGUAGE sql IMMUTABLE AS $$
  SELECT make_date(substr(value, 1, 4)::integer, substr(value, 6, 2)::integer, substr(value, 9, 2)::integer)
$$;

CREATE FUNCTION includes_date(ranges jsonb, on_date date) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT jsonb_path_exists(
    ranges,
    '$[*] ? (@.startDate <= $date && (@.endDate == null || @.endDate >= $date))',
    jsonb_build_object('date', on_date)
  )
$$;

CREATE FUNCTION pg_temp.create_history(value anyelement) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_build_array(jsonb_build_object('effectiveDate', '1950-01-01', 'value', value))
$$;

-- Splits [{effectiveDate, …fields}] into one history per field, without repeated values.
CREATE FUNCTION pg_temp.split_schedules(schedules jsonb, fields text[]) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_object_agg(field, (
    SELECT jsonb_agg(jsonb_build_object('effectiveDate', effective_date, 'value', value) ORDER BY position)
    FROM (
      SELECT position, schedule -> field AS value, lag(schedule -> field) OVER (ORDER BY position) AS previous_value,
        CASE position WHEN 1 THEN '1950-01-01' ELSE schedule ->> 'effectiveDate' END AS effective_date
      FROM jsonb_array_elements(schedules) WITH ORDINALITY item (schedule, position)
    ) entry
    WHERE position = 1 OR value <> previous_value
  ))
  FROM unnest(fields) field
$$;

-- A request keeps the company's version at its submission, and reads its terms as of that.
ALTER TABLE request ADD COLUMN terms_version integer NOT NULL DEFAULT 0;

ALTER TABLE company ADD COLUMN terms jsonb, ADD COLUMN terms_version integer NOT NULL DEFAULT 0;
UPDATE company SET terms = pg_temp.split_schedules(schedules, '{workStart,workEnd,workDays,graceMinutes}')
  || jsonb_build_object(
    'timeZone', pg_temp.create_history(time_zone),
    'breakMinutes', pg_temp.create_history(break_minutes),
    'otMultiplierWeekday', pg_temp.create_history(ot_multiplier_weekday),
    'otMultiplierRestDay', pg_temp.create_history(ot_multiplier_rest_day),
    'otMultiplierHoliday', pg_temp.create_history(ot_multiplier_holiday),
    'mileageRate', pg_temp.create_history(mileage_rate),
    'monthlyWorkDays', pg_temp.create_history(monthly_work_days),
    'monthlyClaimCap', pg_temp.create_history(monthly_claim_cap)
  );
ALTER TABLE company
  ALTER COLUMN terms SET NOT NULL,
  DROP COLUMN time_zone,
  DROP COLUMN schedules,
  DROP COLUMN break_minutes,
  DROP COLUMN ot_multiplier_weekday,
  DROP COLUMN ot_multiplier_rest_day,
  DROP COLUMN ot_multiplier_holiday,
  DROP COLUMN mileage_rate,
  DROP COLUMN monthly_work_days,
  DROP COLUMN monthly_claim_cap;

DROP FUNCTION settle_leave_in_locked_months CASCADE;
ALTER TABLE leave_type ADD COLUMN terms jsonb;
UPDATE leave_type SET terms = jsonb_build_object(
  'yearlyDays', pg_temp.create_history(yearly_days),
  'isPaid', pg_temp.create_history(is_paid)
);
ALTER TABLE leave_type ALTER COLUMN terms SET NOT NULL, DROP COLUMN yearly_days, DROP COLUMN is_paid;

ALTER TABLE employee
  DROP COLUMN calendar_hash,
  ADD COLUMN terms jsonb,
  -- Both are [{startDate, endDate}]. domain/src/people/employment.js describes them.
  ADD COLUMN employment_periods jsonb CHECK (jsonb_array_length(employment_periods) > 0),
  ADD COLUMN access_gaps jsonb,
  ADD COLUMN staff_number text,
  -- Takes this person's reports when their access ends.
  ADD COLUMN successor_id uuid CHECK (successor_id <> id),
  ADD FOREIGN KEY (company_id, successor_id) REFERENCES employee (company_id, id);

UPDATE employee SET
  terms = pg_temp.split_schedules(schedule_overrides, '{workStart,workEnd,workDays}') || jsonb_build_object(
    'baseSalary', pg_temp.create_history(base_salary),
    'monthlyAllowances', pg_temp.create_history(monthly_allowances)
  ),
  employment_periods = coalesce(
    (
      SELECT jsonb_agg(jsonb_build_object('startDate', lower(period), 'endDate', upper(period) - 1) ORDER BY period)
      FROM unnest(
        datemultirange(daterange(join_date, NULL) * daterange(NULL, termination_date, '[]')) - (
          SELECT coalesce(range_agg(daterange("startDate", "endDate", '[]')), '{}')
          FROM jsonb_to_recordset(employment_gaps) AS gap ("startDate" date, "endDate" date)
          -- A last day inside a gap corrected the previous one. The gap stays if a locked run left it unpaid.
          WHERE (termination_date BETWEEN "startDate" AND "endDate") IS NOT TRUE OR EXISTS (
            SELECT FROM pay_run
            WHERE company_id = employee.company_id AND status = 'locked' AND month >= to_char("startDate", 'YYYY-MM')
          )
        )
      ) period
    ),
    -- Someone who never started has one period without dates.
    jsonb_build_array(jsonb_build_object('startDate', join_date, 'endDate', least(termination_date, join_date - 1)))
  ),
  -- The date of a deactivation was not stored. It is today at the latest.
  access_gaps = CASE WHEN active THEN '[]' ELSE jsonb_build_array(
    jsonb_build_object('startDate', least(termination_date + 1, current_date), 'endDate', NULL)
  ) END;

ALTER TABLE employee
  ALTER COLUMN terms SET NOT NULL,
  ALTER COLUMN employment_periods SET NOT NULL,
  ALTER COLUMN access_gaps SET NOT NULL,
  DROP COLUMN base_salary,
  DROP COLUMN monthly_allowances,
  DROP COLUMN schedule_overrides,
  DROP COLUMN employment_gaps,
  DROP COLUMN join_date,
  DROP COLUMN termination_date;

ALTER TABLE employee
  ADD COLUMN join_date date NOT NULL
    GENERATED ALWAYS AS (parse_iso_date(employment_periods -> 0 ->> 'startDate')) STORED,
  ADD COLUMN termination_date date
    GENERATED ALWAYS AS (parse_iso_date(employment_periods -> -1 ->> 'endDate')) STORED,
  -- Equal for people whose calendars differ at most in their first tracked date, who can be counted as a group.
  ADD COLUMN calendar_hash bigint NOT NULL GENERATED ALWAYS AS (hashtextextended(
    (terms ->> 'workStart') || (terms ->> 'workEnd') || (terms ->> 'workDays')
      || (employment_periods #- '{0,startDate}')::text || access_gaps::text,
    0
  )) STORED,
  ADD CONSTRAINT employee_last_day_check CHECK (active OR termination_date IS NOT NULL);

CREATE INDEX employee_calendar_index ON employee (company_id, calendar_hash)
  INCLUDE (id, join_date, added_date, termination_date, active);
CREATE INDEX employee_departure_index ON employee (company_id, termination_date)
  WHERE active AND termination_date IS NOT NULL;
CREATE INDEX employee_successor_index ON employee (successor_id) WHERE successor_id IS NOT NULL;
CREATE UNIQUE INDEX employee_staff_number_key ON employee (company_id, lower(staff_number))
  WHERE staff_number IS NOT NULL;

DROP FUNCTION pg_temp.create_history, pg_temp.split_schedules;
