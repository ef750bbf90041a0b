-- A write to a member's dives locks this row and takes its next revision, so revision order is commit order.
CREATE TABLE logbooks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE FUNCTION insert_logbook() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO logbooks (user_id) VALUES (NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER users_insert_logbook AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION insert_logbook();

CREATE TABLE dives (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid NOT NULL DEFAULT gen_random_uuid(),
  source_dive_id uuid REFERENCES dives ON DELETE SET NULL,
  -- The id of the dive that this one was copied from, also when that dive no longer exists.
  origin_dive_id uuid,
  -- True once a tag was accepted as this dive although it is not a copy.
  is_linked boolean NOT NULL DEFAULT false,
  -- The source's shared facts when the owner accepted or last reviewed them.
  source_baseline jsonb,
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
  -- Sorted and distinct. Species rows are never deleted, and a merge rewrites these ids.
  species_ids uuid[] NOT NULL DEFAULT '{}',
  -- False when the last save had no photo, so that reads skip the lookup.
  has_photos boolean NOT NULL DEFAULT false,
  -- The keys that the last save named but could not attach. The device that has such a file uploads it again.
  missing_photo_keys uuid[] NOT NULL DEFAULT '{}',
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'followers', 'public')),
  -- Set while the dive is shared to the feed.
  shared_at timestamptz(3),
  hidden_at timestamptz(3),
  revision bigint NOT NULL DEFAULT 0,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The latest mutationId values, newest first. The first belongs to the stored version.
  mutation_ids text[] NOT NULL DEFAULT '{}',
  -- The ConflictVersion array, or null when it is empty. Its photos have parent_type dive_conflict.
  conflict_versions jsonb,
  deleted_at timestamptz(3),
  CHECK (gas <> 'nitrox' OR coalesce(o2_pct, 0) BETWEEN 22 AND 40),
  CHECK (gas <> 'trimix' OR coalesce(o2_pct, 0) BETWEEN 10 AND 40)
);
CREATE UNIQUE INDEX dives_group_owner_key ON dives (group_id, owner_id) WHERE deleted_at IS NULL;
CREATE INDEX dives_logbook_idx ON dives (owner_id, start_at DESC, id DESC)
INCLUDE (visibility, hidden_at, duration_min, max_depth_m) WHERE deleted_at IS NULL;
CREATE INDEX dives_changes_idx ON dives (owner_id, revision, id);
CREATE INDEX dives_site_idx ON dives (site_id, start_at DESC, id DESC) WHERE site_id IS NOT NULL;
CREATE INDEX dives_source_idx ON dives (source_dive_id) WHERE source_dive_id IS NOT NULL;
CREATE INDEX dives_origin_idx ON dives (origin_dive_id, owner_id) WHERE origin_dive_id IS NOT NULL;
CREATE INDEX dives_species_idx ON dives USING gin (species_ids) WITH (gin_pending_list_limit = 256)
WHERE species_ids <> '{}';

CREATE TRIGGER dives_delete_photos AFTER DELETE ON dives
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('dive');
CREATE TRIGGER dives_delete_conflict_photos AFTER DELETE ON dives
FOR EACH ROW WHEN (OLD.conflict_versions IS NOT NULL) EXECUTE FUNCTION delete_parent_photos('dive_conflict');

-- A copyId whose accept resolved to an existing dive.
CREATE TABLE dive_aliases (
  owner_id uuid NOT NULL,
  alias_id uuid NOT NULL,
  dive_id uuid NOT NULL REFERENCES dives ON DELETE CASCADE,
  PRIMARY KEY (alias_id, owner_id)
);
CREATE INDEX dive_aliases_dive_idx ON dive_aliases (dive_id);

CREATE TABLE buddy_tags (
  dive_id uuid NOT NULL REFERENCES dives ON DELETE CASCADE,
  -- Equals the dive's owner_id.
  tagger_id uuid NOT NULL,
  tagged_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (tagged_user_id <> tagger_id),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'removed')),
  -- True when the tagger or a block removed the tag. Only such a tag can be sent again.
  is_withdrawn boolean NOT NULL DEFAULT false CHECK (state = 'removed' OR NOT is_withdrawn),
  -- The tagged member's copy or linked dive. It stays set after the tag is removed.
  accepted_dive_id uuid REFERENCES dives ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  accepted_at timestamptz,
  removed_at timestamptz,
  -- With buddy_tags_accepted_dive_idx, covers the dive_buddies rows of a dive.
  PRIMARY KEY (dive_id, tagged_user_id) INCLUDE (tagger_id, created_at, accepted_at, is_withdrawn, state)
);
CREATE INDEX buddy_tags_inbox_idx ON buddy_tags (tagged_user_id, created_at DESC, dive_id DESC) WHERE state = 'pending';
CREATE INDEX buddy_tags_pair_idx ON buddy_tags (tagged_user_id, tagger_id, state);
CREATE INDEX buddy_tags_tagger_idx ON buddy_tags (tagger_id);
CREATE INDEX buddy_tags_accepted_dive_idx ON buddy_tags (accepted_dive_id)
INCLUDE (dive_id, tagger_id, tagged_user_id, removed_at, state) WHERE accepted_dive_id IS NOT NULL;

-- The members shown on a dive: its own tags, then the tagger and the accepted co-buddies of each tag
-- that was accepted as this dive. The source columns are null for the dive's own tags.
CREATE VIEW dive_buddies (dive_id, owner_id, user_id, state, source_dive_id, source_tag_state, created_at, is_inherited) AS
SELECT dive_id, tagger_id, tagged_user_id, state, NULL::uuid, NULL::text, created_at, false
FROM buddy_tags WHERE NOT is_withdrawn
UNION ALL
SELECT accepted_dive_id, tagged_user_id, tagger_id, 'accepted', dive_id, state, '-infinity'::timestamptz(3), true
FROM buddy_tags WHERE accepted_dive_id IS NOT NULL
UNION ALL
SELECT own_tag.accepted_dive_id, own_tag.tagged_user_id, other_tag.tagged_user_id, 'accepted', own_tag.dive_id,
  own_tag.state, other_tag.created_at, true
FROM buddy_tags own_tag
JOIN buddy_tags other_tag ON other_tag.dive_id = own_tag.dive_id AND other_tag.tagged_user_id <> own_tag.tagged_user_id
WHERE own_tag.accepted_dive_id IS NOT NULL AND other_tag.state = 'accepted'
  AND (own_tag.removed_at IS NULL OR other_tag.accepted_at < own_tag.removed_at);
