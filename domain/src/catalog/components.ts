import type { ModelComponent, StockedProduct } from '../schemas';
import { getAvailableCount } from '../store/stock';

const NATURAL_COLLATOR = new Intl.Collator('en-US', { numeric: true });

/** The parts that are replaced most often, in that order. Each pattern matches the end of a name. */
const COMMON_REPAIR_PATTERNS = [
  /motor$/i,
  /capacitor$/i,
  /contactor$/i,
  /(ignit[eo]r|flame sensor)$/i,
  /board$/i,
  /(expansion valve|gas valve|reversing valve|txv)$/i,
  /dr[iy]er$/i,
  /(relay|sensor|switch|timer|transformer)$/i,
];

/** A `position` is either a name, such as "Run capacitor", or an item number of the parts list. */
export function hasNamedPosition({ position }: Pick<ModelComponent, 'position'>): boolean {
  return /[a-z]{3}/i.test(position);
}

function getRepairRank(component: ModelComponent): number {
  const isNumbered = component.position !== '' && !hasNamedPosition(component);
  if (isNumbered) return -1;
  const name = component.position || component.description.replace(/,.*/s, '');
  const index = COMMON_REPAIR_PATTERNS.findIndex((pattern) => pattern.test(name));
  return index === -1 ? COMMON_REPAIR_PATTERNS.length : index;
}

/** Orders compressors first, then numbered items as on the parts list (2 before 10), then by repair frequency. */
export function compareComponents(first: ModelComponent, second: ModelComponent): number {
  return (
    Number(second.kind === 'compressor') - Number(first.kind === 'compressor') ||
    getRepairRank(first) - getRepairRank(second) ||
    Number(first.position === '') - Number(second.position === '') ||
    NATURAL_COLLATOR.compare(first.position, second.position) ||
    NATURAL_COLLATOR.compare(first.description, second.description)
  );
}

/** Returns true if the store has no unreserved unit. False when `stock` is absent, as it is for a guest. */
export function isOutOfStock({ stock }: StockedProduct): boolean {
  return stock !== undefined && getAvailableCount(stock) === 0;
}

/** Returns the first compressor that the store cannot supply. */
export function findUnavailableCompressor(components: readonly ModelComponent[]): ModelComponent | undefined {
  return components.find((component) => component.kind === 'compressor' && isOutOfStock(component));
}
