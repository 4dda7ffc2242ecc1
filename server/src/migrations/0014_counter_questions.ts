export const counterQuestionsMigration = String.raw`
CREATE TABLE counter_questions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  account_id bigint NOT NULL REFERENCES accounts,
  store_id bigint NOT NULL REFERENCES stores,
  request_hash text NOT NULL,
  lookup jsonb NOT NULL,
  warranty_serial text,
  -- A JPEG. It is not in the files directory, which is public and which a deleted user would not cascade to.
  photo bytea,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  replied_at timestamptz,
  reply_product_id bigint REFERENCES products,
  reply_note text NOT NULL DEFAULT ''
);
CREATE INDEX counter_questions_user ON counter_questions (user_id, id);
CREATE INDEX counter_questions_store ON counter_questions (store_id, replied_at DESC, id);
CREATE INDEX counter_questions_photo ON counter_questions (created_at) WHERE photo IS NOT NULL;
`;
