CREATE TABLE dives (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid NOT NULL DEFAULT gen_random_uuid(),
  source_dive_id uuid REFERENCES dives ON DELETE SET NULL,
  start_at timestamptz(3) NOT NULL,
  utc_offset_min smallint NOT NULL,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  site_name text,
  max_depth_m numeric NOT NULL CHECK (max_depth_m BETWEEN 0 AND 330),
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 1 AND 600),
  water_temp_c numeric,
  visibility_m numeric,
  gas text NOT NULL DEFAULT 'air' CHECK (gas IN ('air', 'nitrox', 'trimix')),
  o2_pct integer,
  tank_l numeric,
  start_bar numeric,
  end_bar numeric CHECK (end_bar <= start_bar),
  weight_kg numeric,
  suit text,
  notes text NOT NULL DEFAULT '',
  buddy_names text[] NOT NULL DEFAULT '{}',
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'followers', 'public')),
  -- Set while the dive is shared to the feed.
  shared_at timestamptz(3),
  hidden_at timestamptz(3),
  revision bigint NOT NULL DEFAULT 0,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE TRIGGER dives_delete_photos AFTER DELETE ON dives
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('dive');

CREATE TABLE buddy_tags (
  dive_id uuid NOT NULL REFERENCES dives ON DELETE CASCADE,
  tagged_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'removed')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (dive_id, tagged_user_id)
);

CREATE TABLE dive_species (
  dive_id uuid NOT NULL REFERENCES dives ON DELETE CASCADE,
  species_id uuid NOT NULL REFERENCES species,
  PRIMARY KEY (dive_id, species_id)
);
