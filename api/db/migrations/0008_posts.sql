CREATE TABLE posts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'followers', 'public')),
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER posts_delete_photos AFTER DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('post');
