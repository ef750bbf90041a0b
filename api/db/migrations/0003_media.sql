-- A null owner_id marks an imported photo or an upload of a deleted account.
CREATE TABLE media (
  storage_key uuid NOT NULL,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  -- Time of the upload or of the last removed reference; starts the retention period.
  released_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (storage_key) INCLUDE (owner_id, width, height)
);
CREATE INDEX media_owner_idx ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_key) REFERENCES media ON DELETE SET NULL;
CREATE INDEX users_avatar_idx ON users (avatar_key) WHERE avatar_key IS NOT NULL;

-- Every reference to a media file has a row here. The rows decide read access and retention.
CREATE TABLE photos (
  parent_type text NOT NULL CHECK (parent_type IN (
    'avatar', 'dive', 'dive_conflict', 'post', 'listing', 'conversation', 'message',
    'site', 'site_revision', 'site_suggestion', 'species', 'pro_request'
  )),
  parent_id uuid NOT NULL,
  storage_key uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  position smallint NOT NULL,
  PRIMARY KEY (parent_id, parent_type, storage_key) INCLUDE (position)
);
CREATE INDEX photos_storage_key_idx ON photos (storage_key);

-- ON DELETE CASCADE for the polymorphic photos.parent_id. The trigger argument is the parent_type.
CREATE FUNCTION delete_parent_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM photos WHERE parent_id = OLD.id AND parent_type = TG_ARGV[0];
  RETURN NULL;
END $$;

CREATE TRIGGER users_delete_photos AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('avatar');

CREATE FUNCTION release_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET released_at = now() WHERE storage_key = OLD.storage_key;
  RETURN NULL;
END $$;

CREATE TRIGGER photos_release_media AFTER DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION release_media();
