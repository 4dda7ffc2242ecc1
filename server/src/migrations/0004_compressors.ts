export const compressorsMigration = String.raw`
CREATE TABLE compressors (
  product_id bigint PRIMARY KEY REFERENCES products,
  model text NOT NULL,
  type text CHECK (type IN ('scroll', 'reciprocating', 'rotary', 'semi_hermetic')),
  -- As on the plate, a slash between the supplies of a dual-voltage motor: 208-230/460.
  voltage text,
  phase smallint CHECK (phase IN (1, 3)),
  frequencies_hz smallint[],
  rla double precision,
  lra double precision,
  oil text,
  run_capacitor_mfd double precision,
  run_capacitor_volts integer,
  suction_in double precision,
  discharge_in double precision,
  connection text,
  height_in double precision,
  -- Bolt spacing in inches: 7.5x7.5.
  mount_in text,
  stages smallint,
  modulation text CHECK (modulation IN ('single_stage', 'two_stage', 'digital', 'vapor_injected', 'inverter'))
);

CREATE TABLE compressor_ratings (
  product_id bigint NOT NULL REFERENCES compressors,
  refrigerant text NOT NULL,
  application text CHECK (application IN ('ac', 'high', 'medium', 'low')),
  capacity_btuh integer CHECK (capacity_btuh > 0),
  evaporating_temp_f double precision,
  condensing_temp_f double precision,
  data_source text
);
CREATE INDEX compressor_ratings_product ON compressor_ratings (product_id);

CREATE TABLE cross_references (
  source_model text NOT NULL,
  source_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_key(source_model)) STORED,
  replacement_id bigint NOT NULL REFERENCES products,
  match_notes text NOT NULL DEFAULT '',
  data_source text,
  PRIMARY KEY (source_key, replacement_id)
);

-- The two tables below are derived: refreshCompressorIndex writes them from the tables above and the decoder.
CREATE TABLE compressor_profiles (
  product_id bigint PRIMARY KEY,
  model_key text COLLATE "C" NOT NULL,
  frame_key text COLLATE "C" NOT NULL,
  folded_key text COLLATE "C" NOT NULL,
  look_alike_key text COLLATE "C" NOT NULL,
  profile json NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX compressor_profiles_model ON compressor_profiles (model_key);
CREATE INDEX compressor_profiles_frame ON compressor_profiles (frame_key);
CREATE INDEX compressor_profiles_folded ON compressor_profiles (folded_key);
CREATE INDEX compressor_profiles_look_alike ON compressor_profiles (look_alike_key, model_key);

CREATE TABLE compressor_capacity_boxes (
  product_id bigint NOT NULL,
  duty_key text COLLATE "C" NOT NULL,
  application text,
  min_temp_f double precision NOT NULL,
  max_temp_f double precision NOT NULL,
  min_btuh double precision NOT NULL,
  max_btuh double precision NOT NULL
);
CREATE INDEX compressor_capacity_boxes_product ON compressor_capacity_boxes (product_id);
CREATE INDEX compressor_capacity_boxes_search
  ON compressor_capacity_boxes (duty_key, min_btuh, max_btuh, min_temp_f, max_temp_f);
`;
