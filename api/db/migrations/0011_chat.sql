CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('personal', 'product')),
  -- Product: the buyer, then the seller. Personal: the two members in id order. Null after account deletion.
  first_user_id uuid REFERENCES users ON DELETE SET NULL,
  second_user_id uuid REFERENCES users ON DELETE SET NULL,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  -- The listing's id, title, price and cover, which outlive the listing.
  listing_snapshot jsonb,
  -- Incremented under the row lock, so sequence order equals commit order.
  last_sequence integer NOT NULL DEFAULT 0,
  CHECK (first_user_id <> second_user_id),
  CHECK (kind = 'product' OR first_user_id < second_user_id)
);
CREATE UNIQUE INDEX conversations_personal_key ON conversations (first_user_id, second_user_id) WHERE kind = 'personal';
CREATE UNIQUE INDEX conversations_product_key ON conversations (listing_id, first_user_id) WHERE listing_id IS NOT NULL;
CREATE INDEX conversations_first_user_idx ON conversations (first_user_id);
CREATE INDEX conversations_second_user_idx ON conversations (second_user_id);
CREATE TRIGGER conversations_delete_photos AFTER DELETE ON conversations
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('conversation');

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL DEFAULT 'personal' CHECK (role IN ('buyer', 'seller', 'personal')),
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  read_sequence integer NOT NULL DEFAULT 0,
  -- Null while the conversation is absent from this member's list.
  last_message_at timestamptz(3),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_user_idx ON conversation_members (user_id, last_message_at DESC, conversation_id DESC);
CREATE INDEX conversation_members_unread_idx ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  price_cents bigint NOT NULL CHECK (price_cents >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'accepted', 'declined', 'withdrawn', 'replaced', 'expired'))
);
CREATE UNIQUE INDEX offers_open_key ON offers (conversation_id) WHERE state = 'open';
CREATE INDEX offers_conversation_idx ON offers (conversation_id);
CREATE INDEX offers_sender_idx ON offers (sender_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text CHECK (char_length(text) <= 2000),
  photo_key uuid REFERENCES media ON DELETE SET NULL,
  offer_id uuid REFERENCES offers ON DELETE CASCADE,
  event jsonb,
  hidden_at timestamptz(3),
  sent_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz(3),
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender_idx ON messages (sender_id);
CREATE INDEX messages_photo_idx ON messages (photo_key) WHERE photo_key IS NOT NULL;
CREATE UNIQUE INDEX messages_offer_key ON messages (offer_id) WHERE offer_id IS NOT NULL;
CREATE TRIGGER messages_delete_photos AFTER DELETE ON messages
FOR EACH ROW WHEN (OLD.photo_key IS NOT NULL) EXECUTE FUNCTION delete_parent_photos('message');
