import fontkit from '@pdf-lib/fontkit';
import CustomFontSubsetEmbedder from 'pdf-lib/cjs/core/embedders/CustomFontSubsetEmbedder';
import type { Font, Glyph } from 'pdf-lib/cjs/types/fontkit';

import { runAtOnce } from '../pace';
import { wholeChunk } from '../syntax/chunks';
import { PDFContext, PDFRawStream } from '../syntax/pdfLib';
import type { PdfWriter } from '../write/pdfWriter';

/** Controls, and Devanagari: the font has it, but it is wrong without shaping. */
const NOT_DRAWN = /[\0-\x1f\x7f-\x9f]|[\u0900-\u097f]|[\u1cd0-\u1cff]|[\ua8e0-\ua8ff]/;
/** The six letters mark a font as a subset. */
const SUBSET_NAME = 'PGFOLD+NotoSans-Regular';

interface TrueTypeSubset {
  loca: { version?: number };
  _addGlyph(id: number): number;
}

/** The bundled font, set one glyph for each character. */
export class TextFont {
  private readonly font: Font;
  private readonly advances = new Map<string, number>();

  constructor(private readonly bytes: Uint8Array) {
    const font = (this.font = fontkit.create(bytes) as Font);
    // Shaping takes seconds a page without a JIT, and Latin, Greek and Cyrillic read well without it.
    font.layout = (text) =>
      ({ glyphs: Array.from(text, (character) => this.glyphOf(character)) }) as ReturnType<Font['layout']>;
    const createSubset = font.createSubset.bind(font);
    font.createSubset = () => withLongOffsets(createSubset());
  }

  canDraw(character: string): boolean {
    return !NOT_DRAWN.test(character) && this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  /** At size 1. */
  widthOf(text: string): number {
    let width = 0;
    for (const character of text) {
      let advance = this.advances.get(character);
      if (advance === undefined) {
        advance = this.glyphOf(character).advanceWidth / this.font.unitsPerEm;
        this.advances.set(character, advance);
      }
      width += advance;
    }
    return width;
  }

  startSubset(): Promise<CustomFontSubsetEmbedder> {
    return CustomFontSubsetEmbedder.for({ create: () => this.font }, this.bytes, SUBSET_NAME);
  }

  private glyphOf(character: string): Glyph {
    const codePoint = character.codePointAt(0) ?? 0;
    const glyph = this.font.glyphForCodePoint(codePoint);
    // A glyph first met as part of an accented one is cached with no character, and could not be searched or copied.
    glyph.codePoints = [codePoint];
    return glyph;
  }
}

/** fontkit halves glyph offsets in small subsets, which garbles every glyph after one of odd length. */
function withLongOffsets<Subset>(subset: Subset): Subset {
  const inner = subset as TrueTypeSubset;
  const addGlyph = inner._addGlyph.bind(inner);
  inner._addGlyph = (id) => {
    inner.loca.version = 1;
    return addGlyph(id);
  };
  return subset;
}

/** Writes the glyphs used so far as the first objects of a new file, and returns the font's number. */
export async function writeSubset(subset: CustomFontSubsetEmbedder, writer: PdfWriter): Promise<number> {
  const context = PDFContext.create();
  const font = await subset.embedIntoContext(context);
  const objects = context.enumerateIndirectObjects();
  objects.forEach(() => writer.reserve());
  for (const [{ objectNumber }, object] of objects) {
    if (!(object instanceof PDFRawStream)) writer.add(objectNumber, object.toString());
    else runAtOnce(writer.addStream(objectNumber, object.dict.toString(), wholeChunk(object.contents)));
  }
  return font.objectNumber;
}
