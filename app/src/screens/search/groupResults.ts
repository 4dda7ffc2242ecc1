import type { SearchResponse, SearchResult } from '@coilside/domain';
import { groupBy } from 'es-toolkit';
import { findCommonName } from '../../features/product/list/findCommonName';
import type { ListedProduct } from '../../features/product/list/ProductListRow';

export interface ResultSection {
  title: string;
  products: ListedProduct[];
  /** The start of every description, such as "Dual run capacitor, ". A heading has it, so the rows leave it out. */
  commonPrefix?: string;
}

const PARTS_TITLE = 'Parts';

function getSectionTitle({ kind, match, substitution }: SearchResult): string {
  if (substitution) return substitution.reason;
  if (match === 'approximate') return 'Close matches';
  return kind === 'model' ? 'Models' : PARTS_TITLE;
}

/** Moves the name that all parts found by description share, such as "Dual run capacitor", into their heading. */
function extractCommonName(sections: ResultSection[]): ResultSection[] {
  const parts = sections.find(({ title }) => title === PARTS_TITLE)?.products ?? [];
  const name = findCommonName(parts);
  if (!name || parts[0]?.match !== 'description') return sections;
  const commonPrefix = `${name}, `;
  return sections.map((section) => {
    if (section.products === parts) return { ...section, title: name, commonPrefix };
    const hasSameName = section.products[0]?.substitution && findCommonName(section.products) === name;
    return hasSameName ? { ...section, commonPrefix } : section;
  });
}

/** Orders the sections by their best result. A successor stays under the product that it replaces. */
export function groupResults({ items, modelParts }: SearchResponse): ResultSection[] {
  const itemsByTitle = groupBy(items, (item) => {
    const predecessor = item.match === 'successor' ? items[items.indexOf(item) - 1] : undefined;
    return getSectionTitle(predecessor ?? item);
  });
  const sections = extractCommonName(
    Object.entries(itemsByTitle).map(([title, products]) => ({ title, products })),
  );
  if (modelParts.length === 0) return sections;
  const [firstModel, ...otherModels] = items.filter(({ kind }) => kind === 'model');
  const isSingleModel = firstModel && (firstModel.match === 'exact' || otherModels.length === 0);
  const title = `Parts for ${isSingleModel ? firstModel.partNo : 'these models'}`;
  return [...sections.slice(0, 1), { title, products: modelParts }, ...sections.slice(1)];
}
