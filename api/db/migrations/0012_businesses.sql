CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('dive_centre', 'shop', 'boat', 'school', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  phone text,
  website text CHECK (website ~ '^https?://'),
  hours text,
  -- The member who added the business, and edits it until it has an owner.
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  verified boolean GENERATED ALWAYS AS (owner_id IS NOT NULL) STORED,
  rating_avg numeric,
  rating_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  sort_name text GENERATED ALWAYS AS (normalize_text(name)) STORED,
  search_vector tsvector GENERATED ALWAYS AS (build_search_vector(name)) STORED,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED,
  mercator_x integer GENERATED ALWAYS AS (to_mercator_x(lng)) STORED,
  mercator_y integer GENERATED ALWAYS AS (to_mercator_y(lat)) STORED
);
CREATE INDEX businesses_name_idx ON businesses (sort_name, id);
CREATE INDEX businesses_country_idx ON businesses (country_code, sort_name, id);
CREATE INDEX businesses_position_idx ON businesses USING gist (position);
CREATE INDEX businesses_creator_idx ON businesses (creator_id);
CREATE INDEX businesses_owner_idx ON businesses (owner_id);
CALL enable_text_search('businesses');
CALL add_map_layer('businesses', 'type, country_code');

CREATE TABLE business_sites (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  PRIMARY KEY (business_id, site_id)
);
CREATE INDEX business_sites_site_idx ON business_sites (site_id);

CREATE TABLE business_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  note text,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX business_claims_pending_key ON business_claims (business_id, user_id) WHERE state = 'pending';
CREATE INDEX business_claims_queue_idx ON business_claims (created_at, id) WHERE state = 'pending';
CREATE INDEX business_claims_user_idx ON business_claims (user_id, business_id, created_at DESC);
