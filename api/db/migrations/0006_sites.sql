CREATE TABLE sites (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('reef', 'wreck', 'wall', 'cave', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  country_code text CHECK (country_code ~ '^[A-Z]{2}$'),
  min_depth_m numeric,
  max_depth_m numeric CHECK (max_depth_m >= min_depth_m),
  level text CHECK (level IN ('beginner', 'intermediate', 'advanced')),
  description text NOT NULL DEFAULT '',
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  -- Always the surviving site: a merge rewrites earlier redirects.
  merged_into_id uuid REFERENCES sites ON DELETE CASCADE CHECK (merged_into_id <> id),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER sites_delete_photos AFTER DELETE ON sites
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('site');

CREATE TABLE site_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  field_changes jsonb NOT NULL,
  comment text,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'rejected')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER site_suggestions_delete_photos AFTER DELETE ON site_suggestions
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('site_suggestion');
