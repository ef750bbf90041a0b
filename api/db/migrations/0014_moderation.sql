CREATE TABLE pro_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('instructor', 'divemaster', 'other')),
  cert_number text NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER pro_requests_delete_photos AFTER DELETE ON pro_requests
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('pro_request');
CREATE INDEX pro_requests_user_idx ON pro_requests (user_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX pro_requests_pending_key ON pro_requests (user_id) WHERE state = 'pending';
CREATE INDEX pro_requests_queue_idx ON pro_requests (created_at, id) WHERE state = 'pending';

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after account deletion: the report stays in the queue.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN (
    'user', 'dive', 'post', 'comment', 'listing', 'message', 'site', 'business', 'review', 'species'
  )),
  target_id uuid NOT NULL,
  -- The reported member, or the author of the reported content.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- The target as the reporter saw it. Cleared when the report closes, but an upheld report keeps `content`.
  content jsonb,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'closed')),
  -- Set while the target is hidden or suspended because of this report.
  upheld_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, target_type, reporter_id, md5(reason)) WHERE state = 'open';
CREATE INDEX reports_queue_idx ON reports (created_at, id) WHERE state = 'open';
CREATE UNIQUE INDEX reports_upheld_key ON reports (target_id, target_type) WHERE upheld_at IS NOT NULL;
CREATE INDEX reports_upheld_idx ON reports (upheld_at DESC, id DESC) WHERE upheld_at IS NOT NULL;
CREATE INDEX reports_photo_keys_idx ON reports USING gin (photo_keys) WHERE state = 'open';
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_author_idx ON reports (author_id);

-- Account deletion removes the snapshots of the member's content. Reviews and sites outlive their author.
CREATE FUNCTION delete_author_reports() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM reports WHERE author_id = OLD.id AND target_type NOT IN ('review', 'site');
  RETURN OLD;
END $$;

CREATE TRIGGER users_delete_reports BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION delete_author_reports();

CREATE TABLE moderation_decisions (
  -- A row of 'upheld-reports' is the restoration of the report's target.
  queue text NOT NULL CHECK (queue IN ('pro-requests', 'business-claims', 'reports', 'site-suggestions', 'upheld-reports')),
  item_id uuid NOT NULL,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  is_approved boolean NOT NULL,
  reason text,
  decided_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (item_id, queue)
);
CREATE INDEX moderation_decisions_moderator_idx ON moderation_decisions (moderator_id);
