export const contentMigration = String.raw`
-- file_name is the file's SHA-256 in hex plus its extension, inside FILES_DIRECTORY.
CREATE TABLE documents (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The import's file_path, which identifies the document across imports.
  source_path text NOT NULL UNIQUE,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('spec', 'wiring', 'install', 'consumer', 'other')),
  file_name text NOT NULL,
  size_kb integer NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX documents_title ON documents (title, id);
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX documents_text ON documents USING gin ((title || ' ' || type) gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE document_models (
  model_id bigint NOT NULL REFERENCES products,
  document_id bigint NOT NULL REFERENCES documents,
  PRIMARY KEY (model_id, document_id)
);
CREATE INDEX document_models_document ON document_models (document_id);

CREATE TABLE promotions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  code text NOT NULL UNIQUE,
  title text NOT NULL,
  body text NOT NULL,
  image_file_name text,
  -- Empty means all stores.
  store_ids bigint[] NOT NULL DEFAULT '{}',
  valid_from date NOT NULL,
  valid_to date NOT NULL CHECK (valid_to >= valid_from),
  withdrawn boolean NOT NULL DEFAULT false
);

CREATE TABLE promotion_deliveries (
  promotion_id bigint NOT NULL REFERENCES promotions,
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, promotion_id)
);
`;
