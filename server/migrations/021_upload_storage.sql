-- Null for an upload of version 1.0.0, until the cleanup job has measured its file.
ALTER TABLE upload ADD byte_count integer;

-- The sum of the company's `upload.byte_count`.
CREATE TABLE upload_usage (
  company_id uuid PRIMARY KEY REFERENCES company ON DELETE CASCADE,
  byte_count bigint NOT NULL
);
INSERT INTO upload_usage SELECT DISTINCT company_id, 0 FROM upload;
