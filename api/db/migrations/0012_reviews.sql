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
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, target_type, target_id)
);
