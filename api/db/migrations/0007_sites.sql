-- Immutable wrapper for a generated column: array_to_string is only stable for other element types.
CREATE FUNCTION join_text(parts text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN array_to_string(parts, ' ');

CREATE TABLE sites (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  type text NOT NULL CHECK (type IN ('reef', 'wreck', 'wall', 'cave', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  country_code text CHECK (country_code ~ '^[A-Z]{2}$'),
  min_depth_m numeric CHECK (min_depth_m BETWEEN 0 AND 330),
  max_depth_m numeric CHECK (max_depth_m BETWEEN 0 AND 330 AND max_depth_m >= min_depth_m),
  level text CHECK (level IN ('beginner', 'intermediate', 'advanced')),
  entry_type text CHECK (entry_type IN ('shore', 'boat', 'both')),
  description text NOT NULL DEFAULT '',
  hazards text,
  vessel_name text,
  year_sunk integer,
  length_m numeric CHECK (length_m > 0),
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  -- The source of an imported site.
  attribution text,
  revision integer NOT NULL DEFAULT 1,
  -- Always the surviving site: a merge rewrites earlier redirects.
  merged_into_id uuid REFERENCES sites ON DELETE CASCADE CHECK (merged_into_id <> id),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  sort_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED,
  search_vector tsvector GENERATED ALWAYS AS (build_search_vector(join_text(ARRAY[name, vessel_name] || aliases))) STORED,
  position cube GENERATED ALWAYS AS (to_position(lat, lng)) STORED,
  mercator_x integer GENERATED ALWAYS AS (CASE WHEN merged_into_id IS NULL THEN to_mercator_x(lng) END) STORED,
  mercator_y integer GENERATED ALWAYS AS (to_mercator_y(lat)) STORED
);
CREATE INDEX sites_name_idx ON sites (sort_name, id);
CREATE INDEX sites_country_idx ON sites (country_code, sort_name, id);
CREATE INDEX sites_creator_idx ON sites (creator_id, sort_name, id);
CREATE INDEX sites_merged_into_idx ON sites (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX sites_position_idx ON sites USING gist (position);
CALL add_map_layer('sites', 'type, country_code, max_depth_m');
CALL enable_text_search('sites');
CREATE TRIGGER sites_delete_photos AFTER DELETE ON sites
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('site');

-- Every row that an import has processed. It outlives the site, so a rerun adds nothing after an edit or a deletion.
CREATE TABLE site_import_rows (
  site_id uuid PRIMARY KEY,
  -- The name of the existing site, when the row was skipped as its duplicate.
  duplicate_name text
);

CREATE TABLE site_contributors (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (site_id, user_id)
);
CREATE INDEX site_contributors_user_idx ON site_contributors (user_id);

CREATE TABLE site_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  revision integer NOT NULL,
  action text NOT NULL CHECK (action IN ('create', 'import', 'edit', 'suggestion', 'revert', 'merge')),
  editor_id uuid REFERENCES users ON DELETE SET NULL,
  content jsonb NOT NULL,
  restored_revision integer,
  merged_site_name text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (site_id, revision)
);
CREATE INDEX site_revisions_editor_idx ON site_revisions (editor_id);
CREATE TRIGGER site_revisions_delete_photos AFTER DELETE ON site_revisions
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('site_revision');

CREATE TABLE site_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  field_changes jsonb NOT NULL,
  comment text,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'rejected')),
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  reason text,
  -- The old and new values at the time of the decision.
  decided_changes jsonb,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX site_suggestions_site_idx ON site_suggestions (site_id, state);
CREATE INDEX site_suggestions_pending_idx ON site_suggestions (created_at, id) WHERE state = 'pending';
CREATE INDEX site_suggestions_author_idx ON site_suggestions (author_id);
CREATE INDEX site_suggestions_reviewer_idx ON site_suggestions (reviewer_id);
CREATE TRIGGER site_suggestions_delete_photos AFTER DELETE ON site_suggestions
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('site_suggestion');

CREATE INDEX users_site_reviewer_idx ON users (id) WHERE role = 'moderator';
