import type { ModelComponent, StockedProduct } from '../schemas';
import { getAvailableCount } from '../store/stock';

const NATURAL_COLLATOR = new Intl.Collator('en-US', { numeric: true });

/** Orders compressors first, then by position as on a parts list: 2 before 10, and no position last. */
export function compareComponents(first: ModelComponent, second: ModelComponent): number {
  return (
    Number(second.kind === 'compressor') - Number(first.kind === 'compressor') ||
    Number(first.position === '') - Number(second.position === '') ||
    NATURAL_COLLATOR.compare(first.position, second.position) ||
    NATURAL_COLLATOR.compare(first.description, second.description)
  );
}

/** False when `stock` is absent, as it is for a guest. */
function isUnavailable({ stock }: StockedProduct): boolean {
  return stock !== undefined && getAvailableCount(stock) === 0;
}

/** Returns the first compressor that the store cannot supply. */
export function findUnavailableCompressor(components: readonly ModelComponent[]): ModelComponent | undefined {
  return components.find((component) => component.kind === 'compressor' && isUnavailable(component));
}

/**
 * Returns the successor when the store cannot supply `component`, else `component`. A compressor is never
 * substituted here, because only the cross-reference checks its fit.
 */
export function selectPartToOrder(component: ModelComponent): StockedProduct {
  const { kind, successor } = component;
  return successor && kind !== 'compressor' && isUnavailable(component) ? successor : component;
}
