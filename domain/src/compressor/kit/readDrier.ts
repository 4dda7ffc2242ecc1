import { compact } from 'es-toolkit';
import { formatTubeSize, normalizeConnection, parseInches } from '../matching/attributes/measurements';
import { readNumbers, readRefrigerants, readSpec } from '../matching/attributes/specs';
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
  /** Null when only the description is known, and it names none. */
  refrigerants: string[] | null;
  tons: number | null;
  isBiFlow: boolean;
  label: string;
  /** Shown in place of the specs of a drier that has none. */
  description?: string;
}

/** A fraction, but not the `1/2` of `1-1/2 ton`: `DRIER 3/8 SWT 16 CU IN` has other numbers than its tube size. */
const DESCRIBED_SIZE_PATTERN = /(?<![\w/-])([1-3][ -])?[1357]\/[248]\b(?![- ]*(ton|to\b|hp))/i;

function readDescribedDrier(description: string): Omit<Drier, 'label'> {
  const { refrigerants } = readStatedFacts(description);
  return {
    sizeIn: parseInches(DESCRIBED_SIZE_PATTERN.exec(description)?.[0] ?? ''),
    connection: normalizeConnection(description),
    refrigerants: refrigerants.length > 0 ? refrigerants : null,
    tons: parseInches(/(\d+[ -]\d\/\d|[\d./]+)[- ]?ton/i.exec(description)?.[1] ?? ''),
    isBiFlow: /\bbi[- ]?(flo|dir)|revers|heat ?pump/i.test(description),
    description,
  };
}

function readSpecifiedDrier(specs: KitPart['specs']): Omit<Drier, 'label'> {
  const capacityText = readSpec(specs, 'Capacity', 'Tons');
  return {
    ...readFitting(readSpec(specs, 'Connection', 'Connection size', 'Size')),
    refrigerants: readRefrigerants(readSpec(specs, 'Refrigerants', 'Refrigerant')),
    // Desiccant volume, in cubic inches, is also called capacity.
    tons: /cu/i.test(capacityText) ? null : (readNumbers(capacityText).at(-1) ?? null),
    isBiFlow: /^bi|revers/i.test(readSpec(specs, 'Flow')),
  };
}

export function readDrier({ specs, description = '' }: KitPart): Drier {
  const drier = Object.keys(specs).length > 0 ? readSpecifiedDrier(specs) : readDescribedDrier(description);
  return { ...drier, label: formatFitting(drier) + (drier.isBiFlow ? ', bi-flow' : '') };
}
