import {
  idSchema,
  MAX_ORDER_NOTE_LENGTH,
  mergeRequestedLines,
  type OrderInput,
  type OrderLimit,
  type ProductSummary,
  type RequestedLine,
  subtractOrderedLines,
} from '@coilside/domain';
import { compact, difference, intersectionBy, isEqual, partition, pick } from 'es-toolkit';
import { z } from 'zod';
import { listGeneratedLines, NOTE_PREFIXES } from './generatedNotes';

export const cartKitSchema = z.object({
  compressor: z.object({ id: idSchema, partNo: z.string() }),
  lines: z.array(z.object({ productId: idSchema, qty: z.int() })),
  noteLines: z.array(z.string()),
});
/** The quantities and note lines that entered the cart for one compressor, and leave it together. */
export type CartKit = z.infer<typeof cartKitSchema>;

type CartContent = Pick<OrderInput, 'lines' | 'note'> & { kits: CartKit[] };

export interface CartAddition {
  lines: readonly RequestedLine[];
  /** Marks `lines` and `noteLines` as the change-out kit of this compressor. */
  kitCompressor?: CartKit['compressor'];
  /** Lines for the order's note. Empty and undefined ones are ignored. */
  noteLines?: readonly (string | undefined)[];
  /** Undefined keeps the cart's store. */
  storeId?: string;
}

export interface CartConflict {
  /** The cart's kits. A compressor that was added alone counts as a kit of one line. */
  kits: CartKit[];
  /** The products that the addition would double. */
  duplicates: ProductSummary[];
}

/** The user's answer to a `CartConflict`. Without either field, everything is added to what is there. */
export interface ConflictResolution {
  replacedKit?: CartKit;
  skipsDuplicates?: boolean;
}

export type CartLimit = OrderLimit | 'note_limit';

export function convertToProductQty({ product, qty }: RequestedLine): CartKit['lines'][number] {
  return { productId: product.id, qty };
}

export function isCompressorLine({ product }: RequestedLine): boolean {
  return product.kind === 'compressor';
}

function listNoteLines(kits: readonly CartKit[]): string[] {
  return kits.flatMap((kit) => kit.noteLines);
}

/** Removes `removedLines` from `note`, except those that one of `remainingKits` also wrote. */
function removeNoteLines(note: string, removedLines: string[], remainingKits: readonly CartKit[]): string {
  return difference(note.split('\n'), difference(removedLines, listNoteLines(remainingKits))).join('\n');
}

/**
 * Forgets each kit whose parts were all removed, with its note lines, and the warranty note of a removed
 * compressor. This waits for the next addition, because Undo can bring a removed part back.
 */
function dropEmptyKits({ lines, note, kits: allKits }: CartContent): CartContent {
  const productIds = new Set(lines.map((line) => line.product.id));
  const [kits, emptyKits] = partition(allKits, (kit) =>
    kit.lines.some((line) => productIds.has(line.productId)),
  );
  const generatedLines = listGeneratedLines(note);
  const obsoleteClaims = lines.some(isCompressorLine)
    ? []
    : generatedLines.filter((line) => line.startsWith(NOTE_PREFIXES.warrantyClaim));
  const obsoleteLines =
    lines.length === 0 ? generatedLines : [...listNoteLines(emptyKits), ...obsoleteClaims];
  return { lines, kits, note: removeNoteLines(note, obsoleteLines, kits) };
}

function listKits({ lines, note, kits }: CartContent): CartKit[] {
  const separateLines = kits.reduce((rest, kit) => subtractOrderedLines(rest, kit.lines), lines);
  const noteLines = difference(listGeneratedLines(note), listNoteLines(kits));
  const compressorLines = separateLines.filter(isCompressorLine);
  return [
    ...kits,
    ...compressorLines.map((line) => ({
      compressor: pick(line.product, ['id', 'partNo']),
      lines: [convertToProductQty(line)],
      // With two such compressors, a warranty note could be about either.
      noteLines: compressorLines.length === 1 ? noteLines : [],
    })),
  ];
}

function removeKit({ lines, note, kits: allKits }: CartContent, kit: CartKit): CartContent {
  const removedIndex = allKits.findIndex((candidate) => isEqual(candidate, kit));
  const kits = allKits.filter((_kit, index) => index !== removedIndex);
  return {
    lines: subtractOrderedLines(lines, kit.lines),
    kits,
    note: removeNoteLines(note, kit.noteLines, kits),
  };
}

/** Outside a kit, more of an ordinary part is what the user asked for, so only compressors count. */
function listDuplicates(cart: CartContent, { lines, kitCompressor }: CartAddition): ProductSummary[] {
  const checkedLines = kitCompressor ? lines : lines.filter(isCompressorLine);
  return intersectionBy(checkedLines, cart.lines, (line) => line.product.id).map((line) => line.product);
}

/** Returns null unless `addition` brings a second compressor or kit, or repeats parts of a kit. */
export function findCartConflict(cart: CartContent, addition: CartAddition): CartConflict | null {
  if (!addition.kitCompressor && !addition.lines.some(isCompressorLine)) return null;
  const kits = listKits(dropEmptyKits(cart));
  const duplicates = listDuplicates(cart, addition);
  return kits.length > 0 || duplicates.length > 0 ? { kits, duplicates } : null;
}

/** Returns the cart's content with `addition`, or the limit that it would exceed. */
export function applyCartAddition(
  currentCart: CartContent,
  addition: CartAddition,
  { replacedKit, skipsDuplicates }: ConflictResolution,
): CartContent | CartLimit {
  const cart = dropEmptyKits(replacedKit ? removeKit(currentCart, replacedKit) : currentCart);
  const skippedProducts = skipsDuplicates ? listDuplicates(cart, addition) : [];
  // A skipped line is merged with a qty of 0, so that the cart's line still gains its lookup and serial.
  const newLines = addition.lines.map((line) =>
    skippedProducts.includes(line.product) ? { ...line, qty: 0 } : line,
  );
  const lines = mergeRequestedLines(cart.lines, newLines);
  if (typeof lines === 'string') return lines;

  // A line that the note already has is omitted, except a second kit's "Please add", which asks for more parts.
  const noteLines = compact([...(addition.noteLines ?? [])]).map((line) => {
    const isSecondRequest =
      !skipsDuplicates && line.startsWith(NOTE_PREFIXES.kitRequest) && cart.note.includes(line);
    return isSecondRequest ? `${NOTE_PREFIXES.repeatedRequest} ${line}` : line;
  });
  const note = compact([cart.note.trimEnd(), ...noteLines.filter((line) => !cart.note.includes(line))]).join(
    '\n',
  );
  if (note.length > MAX_ORDER_NOTE_LENGTH) return 'note_limit';
  if (!addition.kitCompressor) return { ...cart, lines, note };

  const compressor = pick(addition.kitCompressor, ['id', 'partNo']);
  return {
    lines,
    note,
    kits: [...cart.kits, { compressor, lines: addition.lines.map(convertToProductQty), noteLines }],
  };
}
