CREATE TABLE mail_message (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  category text NOT NULL CHECK (category IN ('account', 'invitation', 'digest')),
  -- A message replaces the same person's earlier one on its topic.
  topic text,
  -- A `waiting` message has no job. One that is `sending` has a sendMail job, and
  -- one that is `deferred` has a resumeMail job.
  status text NOT NULL CHECK (status IN ('waiting', 'sending', 'deferred', 'sent', 'not_delivered')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- {to, subject, text}; null once the delivery has ended or is cancelled.
  content json,
  UNIQUE (employee_id, topic),
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id) ON DELETE CASCADE
);
CREATE INDEX mail_message_waiting_index ON mail_message (company_id, category, id) WHERE status = 'waiting';
CREATE INDEX mail_message_sending_index ON mail_message (company_id) WHERE status = 'sending';

-- The invitations released on `date`, in UTC. The row is also the lock of the company's queue.
CREATE TABLE mail_quota (
  company_id uuid PRIMARY KEY REFERENCES company ON DELETE CASCADE,
  date date NOT NULL,
  invitation_count integer NOT NULL
);

-- Version 1.0.0 kept a message only in its job, under the key `account-code:<employee id>`.
DO $$
BEGIN
  IF to_regnamespace('graphile_worker') IS NULL THEN
    RETURN;
  END IF;
  WITH job AS (
    DELETE FROM graphile_worker._private_jobs
    WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendMail')
    RETURNING key, payload
  )
  INSERT INTO mail_message (id, company_id, employee_id, category, topic, status, attempt_count, content)
  SELECT employee.id, employee.company_id, employee.id,
    CASE WHEN password_hash IS NULL THEN 'invitation' ELSE 'account' END,
    'account_code', 'deferred', 1, job.payload
  FROM job JOIN employee ON job.key = 'account-code:' || employee.id;
  PERFORM graphile_worker.add_job('resumeMail', json_build_object('id', id, 'companyId', company_id))
  FROM mail_message;
END $$;

INSERT INTO mail_message (id, company_id, employee_id, category, topic, status)
SELECT employee.id, employee.company_id, employee.id, 'invitation', 'account_code', 'sent'
FROM employee JOIN account_code ON account_code.employee_id = employee.id
WHERE password_hash IS NULL
ON CONFLICT DO NOTHING;
