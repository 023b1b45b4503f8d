-- From the deletion of a person's account until they set a password again.
ALTER TABLE employee ADD COLUMN has_deleted_account boolean NOT NULL DEFAULT false;

-- An address that its employee has asked for and not yet confirmed. It is apart
-- from account_code, because its code must never set a password.
CREATE TABLE email_change (
  employee_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
