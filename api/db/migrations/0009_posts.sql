CREATE TABLE posts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'followers', 'public')),
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX posts_owner_idx ON posts (owner_id);
CREATE TRIGGER posts_delete_photos AFTER DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('post');

CREATE TABLE likes (
  dive_id uuid REFERENCES dives ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(dive_id, post_id) = 1)
);
CREATE UNIQUE INDEX likes_dive_key ON likes (dive_id, user_id) WHERE dive_id IS NOT NULL;
CREATE UNIQUE INDEX likes_post_key ON likes (post_id, user_id) WHERE post_id IS NOT NULL;
CREATE INDEX likes_user_idx ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dive_id uuid REFERENCES dives ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(dive_id, post_id) = 1)
);
CREATE INDEX comments_dive_idx ON comments (dive_id, created_at DESC, id DESC) INCLUDE (author_id, hidden_at)
WHERE dive_id IS NOT NULL;
CREATE INDEX comments_post_idx ON comments (post_id, created_at DESC, id DESC) INCLUDE (author_id, hidden_at)
WHERE post_id IS NOT NULL;
CREATE INDEX comments_author_idx ON comments (author_id);

-- One row for each post and each shared, live dive, written only by the triggers below.
-- It lets the feed probe one index for each followee instead of one for each followee and kind.
CREATE TABLE feed_entries (
  kind text NOT NULL CHECK (kind IN ('dive', 'post')),
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  shared_at timestamptz(3) NOT NULL,
  visibility text NOT NULL,
  hidden_at timestamptz(3),
  PRIMARY KEY (id, kind)
);
CREATE INDEX feed_entries_owner_idx ON feed_entries (owner_id, shared_at DESC, id DESC)
INCLUDE (kind, visibility, hidden_at);

CREATE FUNCTION replace_dive_feed_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.shared_at IS NOT NULL THEN
    DELETE FROM feed_entries WHERE id = OLD.id AND kind = 'dive';
  END IF;
  IF NEW.shared_at IS NOT NULL AND NEW.deleted_at IS NULL THEN
    INSERT INTO feed_entries VALUES ('dive', NEW.id, NEW.owner_id, NEW.shared_at, NEW.visibility, NEW.hidden_at);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER dives_insert_feed_entry AFTER INSERT ON dives
FOR EACH ROW WHEN (NEW.shared_at IS NOT NULL) EXECUTE FUNCTION replace_dive_feed_entry();

CREATE TRIGGER dives_update_feed_entry AFTER UPDATE ON dives
FOR EACH ROW WHEN (
  (OLD.shared_at, OLD.visibility, OLD.hidden_at, OLD.deleted_at)
  IS DISTINCT FROM (NEW.shared_at, NEW.visibility, NEW.hidden_at, NEW.deleted_at)
) EXECUTE FUNCTION replace_dive_feed_entry();

CREATE TRIGGER dives_delete_feed_entry AFTER DELETE ON dives
FOR EACH ROW WHEN (OLD.shared_at IS NOT NULL) EXECUTE FUNCTION replace_dive_feed_entry();

CREATE FUNCTION replace_post_feed_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feed_entries WHERE id = OLD.id AND kind = 'post';
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO feed_entries VALUES ('post', NEW.id, NEW.owner_id, NEW.created_at, NEW.visibility, NEW.hidden_at);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER posts_replace_feed_entry AFTER INSERT OR UPDATE OR DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION replace_post_feed_entry();
