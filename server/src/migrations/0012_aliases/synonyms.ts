/** A query for any phrase of a group also finds the others. */
const EQUIVALENT_PHRASES = [
  'contactor, cntctr, contctr',
  'gauge set, manifold, service gauge, charging gauge',
  'needle nose, long nose',
  'slotted, flathead, flat head, flat blade, keystone, cabinet tip',
  'tape measure, measuring tape, tape rule, power tape',
  'safety glasses, eyewear, eye protection',
  'knee pad, knee protector',
  'tin snip, aviation snip',
  'utility knife, box cutter, razor knife',
  'locking plier, vise grip, vice grip',
  'reciprocating saw, sawzall',
  'step bit, step drill, unibit',
  'hand truck, dolly',
  'thread sealant, pipe dope',
  'thread seal tape, teflon tape, ptfe tape',
  'duct sealant, mastic',
  'sheave, pulley',
  'sheet metal screw, zip screw',
  'striker, flint lighter, friction lighter',
  'thermal camera, thermal imager, infrared camera',
  'combustion analyzer, flue gas analyzer',
  'fin comb, fin rake',
  'diagram, schematic',
  'manual, guide, instructions',
];

/** A query for the first phrase also finds the others, but not the reverse. */
const IMPLIED_PHRASES = [
  'amprobe, clamp meter',
  'ammeter, clamp meter',
  'amp meter, clamp meter',
  'crescent wrench, adjustable',
  'dikes, diagonal cutter, side cutter',
  'wire cutter, diagonal cutter, side cutter',
  'set, kit, outfit',
  'allen, hex',
];

const addedRows = [
  ...EQUIVALENT_PHRASES.map((phrases) => `('{${phrases}}'::text[], true)`),
  ...IMPLIED_PHRASES.map((phrases) => `('{${phrases}}', false)`),
];

export const synonymsSql = String.raw`
-- Holds phrases as a manager writes them. With is_two_way, each alternative also finds the phrase and the others.
CREATE TABLE synonyms (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  phrase text NOT NULL CHECK (phrase <> ''),
  alternatives text[] NOT NULL CHECK (alternatives <> '{}'),
  is_two_way boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1
);

-- search_synonyms held one row per pair, as terms such as 1#pole. Phrases that all find each other become one row.
WITH pairs AS (
  SELECT translate(phrase, '#*', ' x') COLLATE "C" AS phrase,
    translate(array_to_string(alternative, ' '), '#*', ' x') COLLATE "C" AS alternative
  FROM search_synonyms
), groups AS (
  SELECT phrase, array_agg(alternative ORDER BY length(alternative) DESC, alternative) AS members
  FROM (TABLE pairs UNION SELECT phrase, phrase FROM pairs) member GROUP BY phrase
)
INSERT INTO synonyms (phrase, alternatives, is_two_way)
SELECT phrase, array_remove(members, phrase), is_two_way
FROM (SELECT *, count(*) OVER (PARTITION BY members) = cardinality(members) AS is_two_way FROM groups) classified
WHERE phrase = members[1] OR NOT is_two_way ORDER BY phrase;
DROP TABLE search_synonyms;

INSERT INTO synonyms (phrase, alternatives, is_two_way)
SELECT phrases[1], phrases[2:], is_two_way FROM (VALUES ${addedRows.join(',\n')}) added (phrases, is_two_way);
`;
