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
CREATE INDEX users_search_name_idx ON users USING gin (search_name gin_trgm_ops);
CREATE INDEX users_name_order_idx ON users (search_name, id);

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
