CREATE INDEX employee_calendar_index ON employee (company_id, calendar_hash)
  INCLUDE (id, join_date, added_date, termination_date, active);

CREATE INDEX leave_day_dashboard_index ON leave_day (company_id, date, employee_id) INCLUDE (part)
  WHERE is_approved;
