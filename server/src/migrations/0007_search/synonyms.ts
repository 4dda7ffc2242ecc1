/** A query for any phrase of a group also finds the others. */
const EQUIVALENT_PHRASES = [
  'capacitor, cap',
  'motor, mtr',
  'compressor, comp, compr',
  'condenser, cond',
  'evaporator, evap',
  'blower, blwr',
  'transformer, xfmr, xformer',
  'thermostat, tstat, t stat, stat',
  'igniter, ignitor',
  'hot surface igniter, hot surface ignitor, hsi',
  'drier, dryer',
  'expansion valve, txv, tev, tx valve',
  'electronic expansion valve, eev, exv',
  'valve, vlv',
  'reversing valve, 4 way valve, four way valve',
  'schrader, shrader, valve core',
  'rotalock, rotolock',
  'switch, sw',
  'board, brd, pcb',
  'control board, circuit board',
  'heater, htr',
  'crankcase heater, cch, sump heater',
  'heat exchanger, hx',
  'flame sensor, flame rod',
  'inducer, induced draft, ventor',
  'hard start, start kit, start assist',
  'potential relay, start relay',
  'blower wheel, squirrel cage',
  'fan blade, propeller',
  'capillary tube, cap tube',
  'sight glass, moisture indicator',
  'air conditioner, air conditioning, ac',
  'air handler, ahu, fan coil',
  'package unit, rooftop unit, rtu',
  'mini split, ductless',
  'reciprocating, recip',
  'remanufactured, reman, rebuilt',
  'refrigerant, freon',
  'r410a, puron',
  'propane, lp',
  'natural gas, nat gas, ng',
  'poe, polyolester, polyol ester',
  'sweat, swt, odf, ods',
  'liquid, liq',
  'suction, suct',
  'biflow, bi flow, bidirectional',
  'round, rnd',
  'assembly, assy',
  'bracket, brkt',
  'gasket, gskt',
  'temperature, temp',
  'pressure, press',
  'programmable, prog',
  'universal, univ',
  'stainless, ss',
  'aluminum, aluminium, alum',
  'galvanized, galv',
  'clockwise, cw',
  'counterclockwise, ccw',
  'elbow, ell',
  'gauge, gage',
  'swage, swedge',
  'vacuum, vac',
  'micron gauge, vacuum gauge',
  'leak detector, sniffer',
  'multimeter, dmm, voltmeter',
  'clamp meter, amp clamp',
  'megohmmeter, megger, insulation tester',
  'recovery machine, recovery unit',
  'cylinder, tank',
  'hex key, allen wrench, allen key',
  'adjustable wrench, crescent wrench',
  'tongue and groove, channel lock, channellock',
  'carbon monoxide, co',
  'infrared, ir',
  'ultraviolet, uv',
  'single pole, one pole, 1 pole',
  'double pole, two pole, 2 pole',
  'three pole, 3 pole',
  'single phase, 1 phase',
  'three phase, 3 phase',
  'single stage, one stage, 1 stage',
  'two stage, dual stage, 2 stage',
  'quarter hp, quarter horse, 1/4 hp',
  'third hp, third horse, 1/3 hp',
  'half hp, half horse, 1/2 hp',
  'mfd, uf, microfarad',
  'volt, voltage',
  'amp, amperage',
  'hp, horsepower',
];

/** A query for the key also finds the values, but not the reverse. */
const IMPLIED_PHRASES = {
  '22': 'r22',
  '32': 'r32',
  '134': 'r134a',
  '404': 'r404a',
  '407': 'r407a, r407c',
  '410': 'r410a',
  '454': 'r454b',
  '507': 'r507, r507a',
  two: '2',
  three: '3',
  four: '4',
  five: '5',
  r507: 'r507a',
  r507a: 'r507',
  // A supply goes by its nominal voltage and by the motor's nameplate voltage.
  '110v': '115v, 120v',
  '115v': '120v',
  '120v': '115v',
  '220v': '230v, 240v',
  '230v': '240v',
  '240v': '230v',
  '460v': '480v',
  '480v': '460v',
};

const synonymRows = [
  ...EQUIVALENT_PHRASES.map((group) => [group, group]),
  ...Object.entries(IMPLIED_PHRASES),
].map(([phrases, alternatives]) => `('${phrases}', '${alternatives}')`);

export const synonymsSql = String.raw`
-- Synonyms apply to the query, so a new row takes effect without reindexing. Both columns hold terms.
CREATE TABLE search_synonyms (
  phrase text COLLATE "C" NOT NULL CHECK (phrase <> ''),
  alternative text[] NOT NULL CHECK (alternative <> '{}'),
  PRIMARY KEY (phrase, alternative)
);

-- Makes a query for any of the comma-separated phrases also find each of the comma-separated alternatives.
CREATE FUNCTION add_search_synonyms(phrases text, alternatives text) RETURNS void LANGUAGE sql AS $$
  INSERT INTO search_synonyms
  SELECT array_to_string(split_phrase(phrase), ' '), split_phrase(alternative)
  FROM string_to_table(phrases, ',') phrase, string_to_table(alternatives, ',') alternative
  WHERE split_phrase(phrase) <> split_phrase(alternative)
  ON CONFLICT DO NOTHING
$$;

SELECT add_search_synonyms(phrases, alternatives) FROM (VALUES ${synonymRows.join(',\n')}) synonym (phrases, alternatives);
`;
