-- The first vehicle type holds this rate.
UPDATE company SET terms = terms - 'mileageRate';

-- Orders trips for the tiers, where submitted_at can tie.
CREATE SEQUENCE trip_submission_number;

ALTER TABLE request
  ADD COLUMN vehicle_type_id uuid,
  -- The other distances, the odometer readings and the rates are in this unit.
  ADD COLUMN distance_unit text,
  ADD COLUMN distance numeric,
  ADD COLUMN commute_distance numeric,
  -- [{toPlace, distance, …recording}]
  ADD COLUMN legs jsonb,
  -- {lat, lng} or null for each leg. Apart from legs, because only the owner may see them.
  ADD COLUMN leg_end_points jsonb,
  -- With two or more legs, trip_leg has their keys, and to_key is a hash of all the stops.
  ADD COLUMN has_stops boolean,
  -- [{kind, amount}]
  ADD COLUMN expenses jsonb,
  -- [{distance, rate, above}]
  ADD COLUMN rate_parts jsonb,
  -- {tiers, startDate, endDate} at submission. Null for a flat rate, which is never repriced.
  ADD COLUMN tariff jsonb,
  -- Null sorts first.
  ADD COLUMN submission_number bigint;

ALTER TABLE request DISABLE TRIGGER USER;
UPDATE request SET
  vehicle_type_id = company_id,
  distance_unit = 'km',
  distance = km,
  legs = '[]',
  leg_end_points = '[]',
  has_stops = false,
  expenses = '[]',
  rate_parts = CASE WHEN rate IS NOT NULL THEN
    jsonb_build_array(jsonb_build_object('distance', km, 'rate', rate, 'above', 0)) END
WHERE type = 'mileage';
ALTER TABLE request ENABLE TRIGGER USER;

ALTER TABLE request
  ADD CONSTRAINT request_vehicle_type_fkey FOREIGN KEY (company_id, vehicle_type_id) REFERENCES vehicle_type (company_id, id),
  DROP CONSTRAINT request_mileage_check,
  ADD CONSTRAINT request_mileage_check CHECK (type <> 'mileage' OR status = 'draft'
    OR num_nulls(vehicle_type_id, from_place, to_place, km, distance, rate, rate_parts, amount) = 0);

DROP INDEX request_route_index;
CREATE INDEX request_route_index ON request (employee_id, from_key, to_key, status, date)
  INCLUDE (id, company_id, distance, is_round_trip, has_stops) WHERE from_key IS NOT NULL;
CREATE INDEX request_tariff_index ON request (employee_id, vehicle_type_id, date) WHERE tariff IS NOT NULL;
CREATE INDEX request_itemized_trip_index ON request (company_id) WHERE status <> 'draft' AND (
  vehicle_type_id <> company_id OR has_stops OR expenses <> '[]' OR commute_distance > 0 OR tariff IS NOT NULL);

-- One row per leg of a submitted trip with stops. A trip from one place to another
-- is its own leg, so submitting or approving it writes nothing here.
CREATE TABLE trip_leg (
  company_id uuid NOT NULL,
  request_id uuid NOT NULL,
  position smallint NOT NULL,
  employee_id uuid NOT NULL,
  status text NOT NULL,
  date date NOT NULL,
  from_key text COLLATE "C" NOT NULL,
  to_key text COLLATE "C" NOT NULL,
  from_place text NOT NULL,
  to_place text NOT NULL,
  distance numeric NOT NULL,
  PRIMARY KEY (request_id, position),
  FOREIGN KEY (company_id, request_id) REFERENCES request (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employee (company_id, id)
);
CREATE INDEX trip_leg_route_index ON trip_leg (employee_id, from_key, to_key, status, date)
  INCLUDE (request_id, distance);
