CREATE TABLE listings (
  id uuid PRIMARY KEY,
  seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  category text NOT NULL CHECK (category IN ('bcd', 'regulator', 'computer', 'suit', 'fins', 'mask', 'tank', 'camera', 'other')),
  brand text,
  condition text NOT NULL CHECK (condition IN ('new', 'like_new', 'good', 'fair')),
  price_cents bigint NOT NULL CHECK (price_cents >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  description text NOT NULL DEFAULT '',
  lat numeric(4, 2) NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng numeric(5, 2) NOT NULL CHECK (lng BETWEEN -180 AND 180),
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'reserved', 'sold', 'removed')),
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  sold_at timestamptz(3),
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE TRIGGER listings_delete_photos AFTER DELETE ON listings
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('listing');
