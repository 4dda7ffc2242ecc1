import type { ModelComponent } from '../schemas';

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
