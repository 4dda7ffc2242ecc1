import { formatCount } from '@coilside/domain';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { formatMegabytes, ImportError } from '../errors';
import { MAX_ROW_LENGTH, MAX_WORKBOOK_PART_BYTES, MAX_WORKBOOK_PART_COUNT } from '../limits';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** The text of an element that has no children. */
  text: string;
  parent: XmlElement | undefined;
}

const MAX_XML_DEPTH = 100;

async function* parseElements(chunks: AsyncIterable<string>): AsyncGenerator<XmlElement[]> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const openElements: XmlElement[] = [];
  const closedElements: XmlElement[] = [];
  let text = '';
  let incompleteLength = 0;
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    const element = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      text,
      parent: openElements.at(-1),
    };
    if (openElements.push(element) > MAX_XML_DEPTH) throw new Error('its XML is nested too deeply');
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) return;
    element.text = text;
    text = '';
    closedElements.push(element);
  });
  for await (const chunk of chunks) {
    parser.write(chunk);
    incompleteLength = closedElements.length === 0 ? incompleteLength + chunk.length : 0;
    if (incompleteLength > MAX_ROW_LENGTH) {
      throw new Error(`an XML element exceeds the limit of ${formatCount(MAX_ROW_LENGTH, 'character')}`);
    }
    yield closedElements.splice(0);
  }
  parser.close();
}

/** Streams the elements of one XML part of an xlsx file, children first. A missing part has none. */
export async function* readPartElements(
  filePath: string,
  partName: string,
  maxBytes = MAX_WORKBOOK_PART_BYTES,
): AsyncGenerator<XmlElement[]> {
  let archive: yauzl.ZipFile | undefined;
  try {
    archive = await yauzl.openPromise(filePath, { autoClose: false });
    if (archive.entryCount > MAX_WORKBOOK_PART_COUNT) {
      throw new Error(`it exceeds the limit of ${formatCount(MAX_WORKBOOK_PART_COUNT, 'part')}`);
    }
    for await (const entry of archive.eachEntry()) {
      if (entry.fileName !== partName) continue;
      // yauzl fails a stream that grows past the declared size.
      if (entry.uncompressedSize > maxBytes) {
        throw new Error(
          `${partName} expands to ${formatMegabytes(entry.uncompressedSize)}, and the limit is ${formatMegabytes(maxBytes)}`,
        );
      }
      yield* parseElements((await archive.openReadStreamPromise(entry)).setEncoding('utf8'));
      return;
    }
  } catch (error) {
    throw new ImportError(
      'file_malformed',
      `The workbook cannot be read: ${(error as Error).message}. Export it again as CSV.`,
    );
  } finally {
    archive?.close();
  }
}
