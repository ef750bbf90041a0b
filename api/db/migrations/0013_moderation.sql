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
