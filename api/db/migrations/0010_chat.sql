CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('personal', 'product')),
  listing_id uuid REFERENCES listings ON DELETE SET NULL
);
CREATE TRIGGER conversations_delete_photos AFTER DELETE ON conversations
FOR EACH ROW EXECUTE FUNCTION delete_parent_photos('conversation');

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  unread_count integer NOT NULL DEFAULT 0,
  -- Null while the conversation is absent from this member's list.
  last_message_at timestamptz(3),
  PRIMARY KEY (conversation_id, user_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE CASCADE,
  text text CHECK (char_length(text) <= 2000),
  photo_key uuid REFERENCES media ON DELETE SET NULL,
  hidden_at timestamptz(3),
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (conversation_id, sequence)
);
CREATE TRIGGER messages_delete_photos AFTER DELETE ON messages
FOR EACH ROW WHEN (OLD.photo_key IS NOT NULL) EXECUTE FUNCTION delete_parent_photos('message');
