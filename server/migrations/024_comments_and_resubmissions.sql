ALTER TABLE request
  -- The latest comment on the pending request is not its owner's.
  ADD COLUMN has_unanswered_question boolean NOT NULL DEFAULT false,
  -- The rejected or withdrawn request that this one resubmits.
  ADD COLUMN source_request_id uuid,
  ADD FOREIGN KEY (company_id, source_request_id) REFERENCES request (company_id, id);

CREATE INDEX request_source_index ON request (source_request_id) WHERE source_request_id IS NOT NULL;

ALTER TABLE request_event ADD COLUMN idempotency_key text;
