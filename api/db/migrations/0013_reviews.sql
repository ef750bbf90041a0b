CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after account deletion: the review is anonymous and still counts.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('pro', 'business')),
  target_id uuid NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) <= 2000),
  dive_date date,
  reply text,
  hidden_at timestamptz(3),
  -- The author deleted the review while it was hidden.
  is_deleted boolean NOT NULL DEFAULT false CHECK (NOT is_deleted OR hidden_at IS NOT NULL),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, target_type, target_id)
);
CREATE INDEX reviews_target_idx ON reviews (target_id, target_type, created_at DESC, id DESC) INCLUDE (stars, hidden_at);

-- ON DELETE CASCADE for the polymorphic reviews.target_id. The trigger argument is the target_type.
CREATE FUNCTION delete_target_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM reviews WHERE target_id = OLD.id AND target_type = TG_ARGV[0];
  RETURN NULL;
END $$;

CREATE TRIGGER users_delete_reviews AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION delete_target_reviews('pro');

CREATE TRIGGER businesses_delete_reviews AFTER DELETE ON businesses
FOR EACH ROW EXECUTE FUNCTION delete_target_reviews('business');
