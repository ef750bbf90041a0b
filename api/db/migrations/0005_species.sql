CREATE TABLE species (
  id uuid PRIMARY KEY,
  common_name text NOT NULL,
  scientific_name text NOT NULL,
  species_group text NOT NULL DEFAULT 'fish',
  description text NOT NULL DEFAULT '',
  max_size_cm integer CHECK (max_size_cm > 0),
  depth_min_m integer CHECK (depth_min_m >= 0),
  depth_max_m integer CHECK (depth_max_m >= depth_min_m),
  habitat text NOT NULL DEFAULT '',
  search_text text GENERATED ALWAYS AS (normalize_text(common_name || ' ' || scientific_name)) STORED,
  revision integer NOT NULL DEFAULT 1,
  -- Always the surviving card: a merge rewrites earlier redirects.
  merged_into_id uuid REFERENCES species CHECK (merged_into_id <> id)
);
CREATE UNIQUE INDEX species_scientific_name_key ON species (lower(scientific_name)) WHERE merged_into_id IS NULL;

CREATE TABLE species_photo_credits (
  storage_key uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  author text NOT NULL,
  licence text NOT NULL,
  source text
);
