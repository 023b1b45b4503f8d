-- domain/src/attendance/correction.js describes the fields of punch_correction.
-- The first punch that an approval adds has the id of its request.
ALTER TABLE request
  ADD COLUMN punch_correction jsonb,
  DROP CONSTRAINT request_type_check,
  ADD CONSTRAINT request_type_check CHECK (type = ANY ('{mileage,leave,claim,overtime,punch_correction}')),
  ADD CONSTRAINT request_punch_correction_check CHECK (
    type <> 'punch_correction' OR status = 'draft' OR punch_correction ->> 'deviceTime' IS NOT NULL);
