ALTER TABLE notification
  -- Set if the recipient gets it as the request's approver or their delegate.
  ADD COLUMN recipient_role text,
  -- The bulk approval that it reports, with the number of requests and their summed amount.
  ADD COLUMN bulk_id text,
  ADD COLUMN request_count integer,
  ADD COLUMN total_amount numeric;

UPDATE notification SET recipient_role = 'approver' FROM request
WHERE kind = 'request_submitted' AND request.id = ref_id AND request.status = 'pending'
  AND request.approver_id = notification.employee_id;

-- Their requests are decided, withdrawn or reassigned.
UPDATE notification SET read = true WHERE kind = 'request_submitted' AND recipient_role IS NULL AND NOT read;

CREATE INDEX notification_decider_index ON notification (ref_id) WHERE recipient_role IS NOT NULL;

-- The daily e-mail about waiting requests. It is enabled for a person without a row.
CREATE TABLE approval_reminder (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  is_enabled boolean NOT NULL DEFAULT true,
  -- The company's date of the latest e-mail.
  sent_date date,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
