CREATE TABLE users (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_confirmed_at timestamptz(3),
  phone text,
  phone_confirmed_at timestamptz(3),
  password_hash text NOT NULL,
  -- Empty until Profile setup is saved.
  display_name text NOT NULL DEFAULT '',
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(display_name)) STORED,
  avatar_key uuid,
  country_code text CHECK (country_code ~ '^[A-Z]{2}$'),
  cert_level text,
  agency text,
  prior_dive_count integer NOT NULL DEFAULT 0 CHECK (prior_dive_count >= 0),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  is_pro boolean NOT NULL DEFAULT false,
  pro_role text CHECK (pro_role IN ('instructor', 'divemaster', 'other')),
  reviews_enabled boolean NOT NULL DEFAULT false,
  rating_avg numeric,
  rating_count integer NOT NULL DEFAULT 0,
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Covers the `Member` that nearly every list row embeds.
  PRIMARY KEY (id) INCLUDE (display_name, avatar_key, is_pro)
);
CREATE UNIQUE INDEX users_confirmed_phone_key ON users (phone) WHERE phone_confirmed_at IS NOT NULL;
CREATE INDEX users_phone_idx ON users (phone) WHERE phone IS NOT NULL;

-- Each name's substrings of up to three characters, including '', written only by the triggers below.
-- Unlike a trigram index, it serves words of one or two characters and yields the matches in name order.
CREATE TABLE name_ngrams (
  ngram text COLLATE "C" NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (ngram, search_name, user_id)
);

CREATE FUNCTION list_ngrams(value text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT ROWS 30
BEGIN ATOMIC
  SELECT DISTINCT substr(value, start_index, ngram_length)
  FROM generate_series(1, char_length(value) + 1) AS start_index, generate_series(1, 3) AS ngram_length;
END;

CREATE FUNCTION replace_name_ngrams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM name_ngrams
  WHERE ngram = ANY(ARRAY(SELECT list_ngrams(OLD.search_name))) AND search_name = OLD.search_name AND user_id = OLD.id;
  IF NEW.display_name <> '' THEN
    INSERT INTO name_ngrams SELECT list_ngrams(NEW.search_name), NEW.search_name, NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER users_replace_name_ngrams AFTER INSERT OR DELETE ON users
FOR EACH ROW EXECUTE FUNCTION replace_name_ngrams();

CREATE TRIGGER users_update_name_ngrams AFTER UPDATE ON users
FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name) EXECUTE FUNCTION replace_name_ngrams();

-- A null user_id marks a session of a deleted account, which answers 401 account_deleted.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- True for the session whose code first confirmed the email address.
  can_reset_account boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

-- The member's one live code.
CREATE TABLE one_time_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'confirm_phone')),
  -- The email address or phone number that the code was sent to.
  destination text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_follower_idx ON follows (follower_id, created_at DESC, followee_id DESC);
CREATE INDEX follows_followee_idx ON follows (followee_id, created_at DESC, follower_id DESC);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);
