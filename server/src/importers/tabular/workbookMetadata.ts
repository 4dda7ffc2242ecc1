import { posix } from 'node:path';
import { ImportError } from '../errors';
import { readPartElements, type XmlElement } from './workbookArchive';

export interface WorkbookMetadata {
  sheets: { name: string; partName: string; isVisible: boolean }[];
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberFormats: string[];
  usesDate1904: boolean;
}

/** Stands in for a built-in format of ECMA-376, of which only the type matters here. */
function getBuiltInFormat(formatId: number): string {
  if (formatId === 9 || formatId === 10) return '0%';
  return (formatId >= 14 && formatId <= 22) || (formatId >= 45 && formatId <= 47) ? 'yyyy-mm-dd' : 'General';
}

/** A workbook writes a control character by its code: a carriage return is `_x000D_`. */
export function decodeEscapes(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns what `element` adds to a string, whose formatted runs are separate elements. */
export function getStringFragment({ name, text, parent }: XmlElement): string {
  return name === 't' && parent?.name !== 'rPh' ? decodeEscapes(text) : '';
}

export async function readWorkbookMetadata(filePath: string): Promise<WorkbookMetadata> {
  const metadata: WorkbookMetadata = {
    sheets: [],
    sharedStrings: [],
    numberFormats: [],
    usesDate1904: false,
  };
  async function visitPart(
    partName: string | undefined,
    visit: (element: XmlElement) => void,
  ): Promise<void> {
    if (partName) for await (const elements of readPartElements(filePath, partName)) elements.forEach(visit);
  }

  const partNamesByIdOrType = new Map<string | undefined, string>();
  await visitPart('xl/_rels/workbook.xml.rels', ({ attributes: { Id, Type = '', Target } }) => {
    if (!Target) return;
    const partName = posix.resolve('/xl', Target).slice(1);
    partNamesByIdOrType.set(Id, partName).set(posix.basename(Type), partName);
  });

  await visitPart('xl/workbook.xml', ({ name, attributes }) => {
    if (name === 'workbookPr') metadata.usesDate1904 ||= /^(1|true)$/.test(attributes.date1904 ?? '');
    // Excel names this attribute `r:id`, but a writer may choose any namespace prefix.
    const relationshipId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    const partName = partNamesByIdOrType.get(relationshipId);
    if (name !== 'sheet' || !partName) return;
    const isVisible = (attributes.state ?? 'visible') === 'visible';
    metadata.sheets.push({ name: attributes.name ?? '', partName, isVisible });
  });
  if (metadata.sheets.length === 0) {
    throw new ImportError(
      'file_type_unsupported',
      'The file is a ZIP archive, not an xlsx workbook. Extract it first.',
    );
  }

  let text = '';
  await visitPart(partNamesByIdOrType.get('sharedStrings'), (element) => {
    text += getStringFragment(element);
    if (element.name !== 'si') return;
    metadata.sharedStrings.push(text);
    text = '';
  });

  const customFormats = new Map<string | undefined, string | undefined>();
  await visitPart(partNamesByIdOrType.get('styles'), ({ attributes: { numFmtId, formatCode }, parent }) => {
    if (parent?.name === 'numFmts') customFormats.set(numFmtId, formatCode);
    if (parent?.name !== 'cellXfs') return;
    metadata.numberFormats.push(customFormats.get(numFmtId) ?? getBuiltInFormat(Number(numFmtId)));
  });
  return metadata;
}
