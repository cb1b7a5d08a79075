import { zlibSync } from 'fflate';

import type { TextPdfDraft } from '../contract';
import { PdfError } from '../errors';
import type { Pace } from '../pace';
import { fromBinary } from '../syntax/bytes';
import { wholeChunk } from '../syntax/chunks';
import { textString } from '../syntax/strings';
import type { PdfWriter } from '../write/pdfWriter';
import { breakIntoLines, toParagraphs } from './lineBreaker';
import { TextFont, writeSubset } from './textFont';

const PAGE_SIZES = { A4: [595.28, 841.89], Letter: [612, 792] } as const;
const MARGIN = 56;
const LINE_SPACING = 1.4;
const TITLE_SCALE = 1.5;

/** Sets typed text on pages. */
export class TextComposer {
  private readonly font: TextFont;

  constructor(fontBytes: Uint8Array) {
    this.font = new TextFont(fontBytes);
  }

  findMissing(text: string): string[] {
    return [...new Set(toParagraphs(text).flat().join(''))].filter((character) => !this.font.canDraw(character));
  }

  /** Finishes the writer, and returns the page count. */
  async compose(draft: TextPdfDraft, writer: PdfWriter, pace: Pace): Promise<number> {
    if (this.findMissing(`${draft.title}\n${draft.body}`).length > 0) throw new PdfError('missing-characters');
    const subset = await this.font.startSubset();
    let charactersSet = 0;
    pace.measure = () => (0.8 * charactersSet) / (draft.title.length + draft.body.length + 1);
    const encode = (line: string): string => {
      charactersSet += line.length;
      return subset.encodeText(line).toString();
    };
    const contents = await pace.drive(this.layOut(draft, encode));
    const font = await writeSubset(subset, writer);
    await pace.drive(writePages(contents, draft, font, writer));
    return contents.length;
  }

  /** The content stream of each page. */
  private *layOut(draft: TextPdfDraft, encode: (line: string) => string): Generator<void, string[]> {
    const [width, height] = PAGE_SIZES[draft.pageSize];
    const title = draft.title.trim();
    const blocks = [
      { text: title, size: draft.fontSize * TITLE_SCALE },
      // Blank lines at the end would only add blank pages.
      { text: draft.body.trimEnd(), size: draft.fontSize },
    ];
    const pages = [''];
    let top = height - MARGIN;
    const turnPage = (): void => {
      pages.push('');
      top = height - MARGIN;
    };
    for (const { text, size } of blocks.filter((block) => block.text !== '')) {
      const maxWidth = (width - 2 * MARGIN) / size;
      for (const [index, paragraphs] of toParagraphs(text).entries()) {
        if (index > 0) turnPage();
        for (const paragraph of paragraphs) {
          for (const line of breakIntoLines(paragraph, maxWidth, (piece) => this.font.widthOf(piece))) {
            if (top - size * LINE_SPACING < MARGIN) turnPage();
            const baseline = (top - size).toFixed(2);
            if (line) pages[pages.length - 1] += `BT/F1 ${size} Tf ${MARGIN} ${baseline} Td${encode(line)}Tj ET\n`;
            top -= size * LINE_SPACING;
            yield;
          }
        }
      }
      top -= draft.fontSize;
    }
    return pages;
  }
}

function* writePages(contents: string[], draft: TextPdfDraft, font: number, writer: PdfWriter): Generator<void, void> {
  const tree = writer.reserve();
  const shared = `/Parent ${tree} 0 R/MediaBox[0 0 ${PAGE_SIZES[draft.pageSize].join(' ')}]/Resources<</Font<</F1 ${font} 0 R>>>>`;
  const kids: string[] = [];
  for (const content of contents) {
    const stream = writer.reserve();
    yield* writer.addStream(stream, '<</Filter/FlateDecode>>', wholeChunk(zlibSync(fromBinary(content), { level: 1 })));
    kids.push(`${writer.addNew(`<</Type/Page${shared}/Contents ${stream} 0 R>>`)} 0 R`);
    yield;
  }
  writer.add(tree, `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]>>`);
  const root = writer.addNew(`<</Type/Catalog/Pages ${tree} 0 R>>`);
  const title = draft.title.trim();
  yield* writer.finish(root, title ? writer.addNew(`<</Title ${textString(title)}>>`) : undefined);
}
