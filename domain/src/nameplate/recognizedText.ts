import type { Quad } from '../schemas/nameplate';

export interface RecognizedCharacter {
  probability: number;
  /** The character's center, as a fraction of the line's width. */
  offset: number;
  /** Other readings of the character, most probable first. */
  alternatives: { text: string; probability: number }[];
}

export interface RecognizedLine {
  /** Upper-case ASCII. */
  text: string;
  /** One entry for each character of `text`. */
  characters: RecognizedCharacter[];
  /** In pixels. */
  corners: Quad;
}

/** What text recognition finds in a photo of `width` by `height` pixels. */
export interface RecognizedText {
  width: number;
  height: number;
  lines: RecognizedLine[];
  barcodes: string[];
}
