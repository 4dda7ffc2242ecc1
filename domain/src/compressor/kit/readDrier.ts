import { compact } from 'es-toolkit';
import { formatTubeSize, normalizeConnection, parseInches } from '../matching/attributes/measurements';
import { readRefrigerants, readSpec } from '../matching/attributes/specs';
import { readStatedFacts } from '../matching/source/statedFacts';
import type { KitPart } from './slotPlan';

export interface Fitting {
  sizeIn: number | null;
  connection: string | null;
}

export function readFitting(text: string): Fitting {
  return { sizeIn: parseInches(text), connection: normalizeConnection(text) };
}

export function formatFitting({ sizeIn, connection }: Fitting): string {
  return compact([sizeIn && formatTubeSize(sizeIn), connection]).join(' ');
}

export interface Drier extends Fitting {
  /** Null when neither the specs nor the description names one. */
  refrigerants: string[] | null;
  tons: number | null;
  isBiFlow: boolean;
  label: string;
  /** Present when the specs lack the size or the refrigerants, and then shown in their place. */
  description?: string;
}

/** A fraction, but not the `1/2` of `1-1/2 ton`: `DRIER 3/8 SWT 16 CU IN` has other numbers than its tube size. */
const DESCRIBED_SIZE_PATTERN = /(?<![\w/-])([1-3][ -])?[1357]\/[248]\b(?![- ]*(ton|to\b|hp))/i;
/** `5 ton`, `3/4 ton` or `1-1/2 TR`; of a range, the upper end. */
const TONS_PATTERN = /(?<![\d./])(\d+[ -]\d\/\d|[\d./]+)[- ]?(ton|TR?\b)/i;

function readTons(text: string): number | null {
  return parseInches(TONS_PATTERN.exec(text)?.[1] ?? '');
}

/** Reads each value from the specs, and from the description where they lack it. */
export function readDrier({ specs, description = '' }: KitPart): Drier {
  const specifiedFitting = readFitting(readSpec(specs, 'Connection', 'Connection size', 'Size'));
  const specifiedRefrigerants = readRefrigerants(readSpec(specs, 'Refrigerants', 'Refrigerant'));
  const hasSpecifiedRefrigerants = specifiedRefrigerants.length > 0;
  const refrigerants = hasSpecifiedRefrigerants
    ? specifiedRefrigerants
    : readStatedFacts(description).refrigerants;
  const fitting = {
    sizeIn: specifiedFitting.sizeIn ?? parseInches(DESCRIBED_SIZE_PATTERN.exec(description)?.[0] ?? ''),
    connection: specifiedFitting.connection ?? normalizeConnection(description),
  };
  const isBiFlow = /\bbi($|[- ]?(flo|dir))|revers|heat ?pump/i.test(readSpec(specs, 'Flow') || description);
  return {
    ...fitting,
    refrigerants: refrigerants.length > 0 ? refrigerants : null,
    // A capacity without a unit is in tons. One in cubic inches is the desiccant's volume.
    tons: readTons(`${readSpec(specs, 'Tons', 'Capacity')} ton`) ?? readTons(description),
    isBiFlow,
    label: formatFitting(fitting) + (isBiFlow ? ', bi-flow' : ''),
    description: specifiedFitting.sizeIn && hasSpecifiedRefrigerants ? undefined : description,
  };
}
