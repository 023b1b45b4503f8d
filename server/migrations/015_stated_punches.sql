ALTER TABLE attendance_record
  ADD COLUMN is_kind_stated boolean NOT NULL DEFAULT false,
  ADD COLUMN is_duplicate boolean NOT NULL DEFAULT false,
  -- What the time zone and the schedule gave when the punch was derived.
  -- Without a calendar_date, its next derivation reads both again.
  ADD COLUMN calendar_date date,
  ADD COLUMN scheduled_date date,
  ADD COLUMN accuracy_m double precision,
  ADD COLUMN is_mocked boolean NOT NULL DEFAULT false,
  ADD COLUMN is_approximate boolean NOT NULL DEFAULT false,
  -- Set only for a position outside every site.
  ADD COLUMN nearest_site_id uuid,
  ADD COLUMN site_distance_m integer,
  -- The phone's clock minus the server's, if that was wrong when the punch was sent.
  ADD COLUMN clock_offset_minutes integer,
  ADD FOREIGN KEY (company_id, nearest_site_id) REFERENCES work_site (company_id, id);

ALTER TABLE attendance_day
  -- Null if the date has only clock-outs.
  ALTER COLUMN first_in DROP NOT NULL,
  -- The date's getDayTerms at its first punch. Without them, the schedule's history applies.
  ADD COLUMN terms jsonb,
  ADD COLUMN last_punch_time timestamptz,
  -- From this time, the "in" of open_since lacks its clock-out.
  ADD COLUMN open_until timestamptz,
  ADD COLUMN worked_minutes integer NOT NULL DEFAULT 0,
  -- The punches without a counterpart, other than that of open_since.
  ADD COLUMN unpaired_count smallint NOT NULL DEFAULT 0;

-- Stored punches alternate, so each "out" closes the punch before it.
UPDATE attendance_day SET
  last_punch_time = total.last_punch_time,
  worked_minutes = total.worked_minutes,
  open_until = open_since + interval '24 hours'
FROM (
  SELECT employee_id, work_date, max(device_time) AS last_punch_time,
    coalesce(sum(elapsed_minutes) FILTER (WHERE kind = 'out'), 0) AS worked_minutes
  FROM (
    SELECT employee_id, work_date, device_time, kind, epoch_minute - lag(epoch_minute) OVER (
      PARTITION BY employee_id, work_date ORDER BY device_time, sequence_number
    ) AS elapsed_minutes
    FROM attendance_record, floor(extract(epoch FROM device_time) / 60) epoch_minute
    WHERE voided_by_id IS NULL
  ) punch
  GROUP BY employee_id, work_date
) total
WHERE attendance_day.employee_id = total.employee_id AND attendance_day.date = total.work_date;

-- A change without a date can reach only a person's latest work date.
UPDATE attendance_day SET terms = (
  SELECT jsonb_object_agg(field, CASE WHEN field IN ('workStart', 'workEnd') THEN to_jsonb(value) ELSE value::jsonb END)
  FROM unnest('{workStart,workEnd,workDays,graceMinutes}'::text[]) field,
    coalesce(get_term(employee.terms -> field, date, NULL), get_term(company.terms -> field, date, NULL)) value
)
FROM employee JOIN company ON company.id = employee.company_id
WHERE attendance_day.employee_id = employee.id
  AND (employee_id, date) IN (SELECT employee_id, max(date) FROM attendance_day GROUP BY employee_id);

CREATE INDEX attendance_day_incomplete_index ON attendance_day (company_id, date)
  WHERE open_until IS NOT NULL OR unpaired_count > 0;
