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
`;
