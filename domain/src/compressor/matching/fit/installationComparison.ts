import { capitalize, compact, round, zip } from 'es-toolkit';
import type { Caution, ComparisonRow, Measurements } from '../../../schemas';
import { TYPE_NAMES } from '../labels';
import { formatTubeSize } from '../attributes/measurements';
import type { CompressorProfile } from '../attributes/profile';

/** A row of the side-by-side table, and its effect on the job. */
export interface Finding {
  row: ComparisonRow;
  /** A known difference that changes the job, as a phrase of the card's summary. */
  change?: string;
  /** What the technician has to check because a value is unknown. */
  check?: string;
  /** A reason to doubt that it fits at all. */
  caution?: Caution;
}

interface AttributeRule {
  label: string;
  format(profile: CompressorProfile): string | null;
  check: string;
  checkAdvice: string;
  /** Returns the phrase and the advice for two known values that differ, or null when the job stays the same. */
  describeChange(original: CompressorProfile, candidate: CompressorProfile): [string, string] | null;
}

const CIRCUIT_ADVICE = "Check wire, breaker and contactor against the unit's nameplate.";

function createCurrentRule(label: string, field: 'rla' | 'lra'): AttributeRule {
  return {
    label,
    format: (profile) => (profile[field] === null ? null : `${profile[field]} A`),
    check: 'amps',
    checkAdvice: CIRCUIT_ADVICE,
    describeChange: (original, candidate) =>
      Number(candidate[field]) > Number(original[field]) ? ['higher amps', CIRCUIT_ADVICE] : null,
  };
}

const TYPE_RULE: AttributeRule = {
  label: 'Type',
  format: ({ type }) => type && capitalize(TYPE_NAMES[type]),
  check: 'type',
  checkAdvice: 'Another type means repiping.',
  describeChange: (original, candidate) => [
    `${TYPE_RULE.format(candidate)} for ${TYPE_RULE.format(original)}`.toLowerCase(),
    candidate.type === 'scroll'
      ? 'Expect repiping and a new plug. Pump-down may need a discharge check valve; never run a scroll into a vacuum.'
      : 'Expect repiping, rewiring and another mounting.',
  ],
};

const RUN_CAPACITOR_RULE: AttributeRule = {
  label: 'Run capacitor',
  format({ usesRunCapacitor, runCapacitorMfd }) {
    if (usesRunCapacitor === false) return 'None';
    return runCapacitorMfd === null ? null : `${runCapacitorMfd} µF`;
  },
  check: 'capacitor',
  checkAdvice: "Use the value on the new compressor's label.",
  describeChange: (original, candidate) =>
    candidate.usesRunCapacitor === false
      ? ['takes no run capacitor', 'Remove the old one.']
      : [
          `needs a ${candidate.runCapacitorMfd} µF run capacitor (was ${RUN_CAPACITOR_RULE.format(original)?.replace('None', 'none')})`,
          'Replace it. The kit includes one.',
        ],
};

const OIL_RULE: AttributeRule = {
  label: 'Oil',
  format: ({ oil }) => (oil === 'mineral' ? 'Mineral' : oil),
  check: 'oil',
  checkAdvice: 'Compare the oil on both labels.',
  describeChange: (_original, { oil }) => [
    `different oil (${oil})`,
    'Drain as much old oil as you can, and fit a new drier.',
  ],
};

/** Rubber grommets take up this much, and a tape reads no closer. */
const MOUNTING_TOLERANCE_IN = 0.125;

/** Returns the lengths of a `mountIn` such as `4.8x8`, the longest first. */
function readBoltSpacing({ mountIn }: CompressorProfile): number[] {
  return (mountIn?.split(/[x×]/i) ?? []).map(Number).sort((left, right) => right - left);
}

const MOUNTING_RULE: AttributeRule = {
  label: 'Mounting',
  format: (profile) => profile.mountIn && `${readBoltSpacing(profile).join(' × ')} in`,
  check: 'mounting',
  checkAdvice: 'Measure the bolt spacing.',
  describeChange: (original, candidate) =>
    zip(readBoltSpacing(original), readBoltSpacing(candidate)).every(
      ([left, right]) => Math.abs(left - right) <= MOUNTING_TOLERANCE_IN,
    )
      ? null
      : ['different mounting', 'Drill new holes or use an adapter plate.'],
};

const HEIGHT_RULE: AttributeRule = {
  label: 'Height',
  format: ({ heightIn }) => (heightIn === null ? null : `${heightIn} in`),
  check: 'height',
  checkAdvice: 'Check clearance in the cabinet.',
  describeChange(original, candidate) {
    const extraInches = Number(candidate.heightIn) - Number(original.heightIn);
    return extraInches > 0 ? [`${round(extraInches, 2)} in taller`, HEIGHT_RULE.checkAdvice] : null;
  },
};

const RATED_LOAD_RULE = createCurrentRule('Rated load', 'rla');
const LOCKED_ROTOR_RULE = createCurrentRule('Locked rotor', 'lra');

/** Copies `values` by name: in V8, a spread that further members follow is many times slower. */
function createRow(
  { label, original, replacement }: Pick<ComparisonRow, 'label' | 'original' | 'replacement'>,
  status: ComparisonRow['status'],
  advice?: string,
): ComparisonRow {
  return advice ? { label, original, replacement, status, advice } : { label, original, replacement, status };
}

function applyRule(rule: AttributeRule, original: CompressorProfile, candidate: CompressorProfile): Finding {
  const values = { label: rule.label, original: rule.format(original), replacement: rule.format(candidate) };
  if (values.original === null || values.replacement === null) {
    return { row: createRow(values, 'unknown', rule.checkAdvice), check: rule.check };
  }
  if (values.original === values.replacement) return { row: createRow(values, 'same') };
  const [change, advice] = rule.describeChange(original, candidate) ?? [];
  return { row: createRow(values, 'different', advice), change };
}

function compareRunCapacitors(original: CompressorProfile, candidate: CompressorProfile): Finding | null {
  if (candidate.supplies[0]?.phase === 3) return null;
  const finding = applyRule(RUN_CAPACITOR_RULE, original, candidate);
  const { row } = finding;
  const volts = candidate.runCapacitorVolts;
  if (row.status !== 'same' || !volts || !original.runCapacitorVolts || volts <= original.runCapacitorVolts)
    return finding;
  return {
    row: {
      label: row.label,
      status: 'different',
      original: `${row.original}, ${original.runCapacitorVolts} V`,
      replacement: `${row.replacement}, ${volts} V`,
      advice: 'Replace it. The kit includes one.',
    },
    change: `needs a ${volts} V run capacitor`,
  };
}

function compareTubes(
  label: string,
  field: 'suctionIn' | 'dischargeIn',
  original: CompressorProfile,
  candidate: CompressorProfile,
  measurements: Measurements,
): Finding {
  const formatTube = ({ [field]: size, connection }: CompressorProfile): string | null =>
    compact([size && formatTubeSize(size), connection]).join(' ') || null;
  const values = { label, original: formatTube(original), replacement: formatTube(candidate) };
  if (original.connection && candidate.connection && original.connection !== candidate.connection) {
    const change = `${candidate.connection} connections (was ${original.connection})`;
    return { row: createRow(values, 'different', 'Needs adapters and new seals.'), change };
  }
  const areSizesKnown = original[field] !== null && candidate[field] !== null;
  if (areSizesKnown && original[field] !== candidate[field]) {
    return {
      row: createRow(values, 'different', 'Bring fittings for both sizes.'),
      change: 'different tubes',
    };
  }
  // A measured tube brazes into a stub of its size, whichever connection it had before.
  const connection = original.connection ?? (measurements[field] && 'sweat');
  if (areSizesKnown && connection && connection === candidate.connection)
    return { row: createRow(values, 'same') };
  const advice = measurements[field]
    ? 'Compare it with the new one at the counter.'
    : 'Measure it, and note sweat or rotalock.';
  return { row: createRow(values, 'unknown', advice), check: 'tubes' };
}

function compareClearance(clearanceIn: number, candidate: CompressorProfile): Finding {
  const values = {
    label: 'Height',
    original: `${clearanceIn} in of room`,
    replacement: HEIGHT_RULE.format(candidate),
  };
  if (candidate.heightIn === null)
    return { row: createRow(values, 'unknown', 'Measure the new one at the counter.'), check: 'height' };
  const excessIn = round(candidate.heightIn - clearanceIn, 2);
  if (excessIn <= 0) return { row: createRow(values, 'same') };
  return {
    row: createRow(values, 'different', 'It fits only if you can make room.'),
    change: `${excessIn} in too tall`,
    caution: { kind: 'clearance', text: 'Too tall for your clearance' },
  };
}

/** Compares what decides the work of the change-out: type, capacitor, oil, tubes, mounting, height and amps. */
export function compareInstallation(
  original: CompressorProfile,
  candidate: CompressorProfile,
  measurements: Measurements,
): Finding[] {
  const { clearanceIn, lra } = measurements;
  const ratedLoad = applyRule(RATED_LOAD_RULE, original, candidate);
  return compact([
    applyRule(TYPE_RULE, original, candidate),
    compareRunCapacitors(original, candidate),
    applyRule(OIL_RULE, original, candidate),
    compareTubes('Suction', 'suctionIn', original, candidate, measurements),
    compareTubes('Discharge', 'dischargeIn', original, candidate, measurements),
    applyRule(MOUNTING_RULE, original, candidate),
    clearanceIn ? compareClearance(clearanceIn, candidate) : applyRule(HEIGHT_RULE, original, candidate),
    // A compressor's plate prints its locked-rotor amps and no rated load, so that reading settles the amps.
    lra ? { ...ratedLoad, check: undefined } : ratedLoad,
    applyRule(LOCKED_ROTOR_RULE, original, candidate),
  ]);
}
