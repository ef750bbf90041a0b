CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('dive_centre', 'shop', 'boat', 'school', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  phone text,
  website text,
  hours text,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  verified boolean GENERATED ALWAYS AS (owner_id IS NOT NULL) STORED,
  rating_avg numeric,
  rating_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE business_sites (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  PRIMARY KEY (business_id, site_id)
);
CREATE INDEX business_sites_site_idx ON business_sites (site_id);
