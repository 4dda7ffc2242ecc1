import { capitalize, compact } from 'es-toolkit';
import type { ComparisonRow } from '../../../schemas';
import { TYPE_NAMES } from '../labels';
import { formatTubeSize } from '../attributes/measurements';
import type { CompressorProfile } from '../attributes/profile';
import { readNumbers } from '../attributes/specs';

/** A row of the side-by-side table, and its effect on the job. */
export interface Finding {
  row: ComparisonRow;
  /** A known difference that changes the job, as a phrase of the card's summary. */
  change?: string;
  /** What the technician has to check because a value is unknown. */
  check?: string;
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

const MOUNTING_RULE: AttributeRule = {
  label: 'Mounting',
  format: ({ mountIn }) =>
    mountIn &&
    `${readNumbers(mountIn)
      .sort((left, right) => right - left)
      .join(' × ')} in`,
  check: 'mounting',
  checkAdvice: 'Measure the bolt spacing.',
  describeChange: () => ['different mounting', 'Drill new holes or use an adapter plate.'],
};

const HEIGHT_RULE: AttributeRule = {
  label: 'Height',
  format: ({ heightIn }) => (heightIn === null ? null : `${heightIn} in`),
  check: 'height',
  checkAdvice: 'Check clearance in the cabinet.',
  describeChange(original, candidate) {
    const extraInches = Number(candidate.heightIn) - Number(original.heightIn);
    return extraInches > 0 ? [`${Number(extraInches.toFixed(2))} in taller`, HEIGHT_RULE.checkAdvice] : null;
  },
};

const FIT_RULES = [
  MOUNTING_RULE,
  HEIGHT_RULE,
  createCurrentRule('Rated load', 'rla'),
  createCurrentRule('Locked rotor', 'lra'),
];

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
  return areSizesKnown && original.connection && candidate.connection
    ? { row: createRow(values, 'same') }
    : {
        row: createRow(values, 'unknown', 'Measure it, and note sweat or rotalock.'),
        check: 'tubes',
      };
}

/** Compares what decides the work of the change-out: type, capacitor, oil, tubes, mounting, height and amps. */
export function compareInstallation(original: CompressorProfile, candidate: CompressorProfile): Finding[] {
  return compact([
    applyRule(TYPE_RULE, original, candidate),
    compareRunCapacitors(original, candidate),
    applyRule(OIL_RULE, original, candidate),
    compareTubes('Suction', 'suctionIn', original, candidate),
    compareTubes('Discharge', 'dischargeIn', original, candidate),
    ...FIT_RULES.map((rule) => applyRule(rule, original, candidate)),
  ]);
}
