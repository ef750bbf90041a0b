CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- Notifications with the same user_id and group_key collapse into one row.
  group_key text,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3),
  UNIQUE (user_id, group_key)
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_actor_idx ON notifications (actor_id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) INCLUDE (actor_id) WHERE read_at IS NULL;
