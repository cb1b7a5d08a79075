// pdf-lib's main entry loads its whole document API and fonts, which triples the engine's start-up time.
export { default as PDFArray } from 'pdf-lib/cjs/core/objects/PDFArray';
export { default as PDFBool } from 'pdf-lib/cjs/core/objects/PDFBool';
export { default as PDFDict } from 'pdf-lib/cjs/core/objects/PDFDict';
export { default as PDFHexString } from 'pdf-lib/cjs/core/objects/PDFHexString';
export { default as PDFName } from 'pdf-lib/cjs/core/objects/PDFName';
export { default as PDFNull } from 'pdf-lib/cjs/core/objects/PDFNull';
export { default as PDFNumber } from 'pdf-lib/cjs/core/objects/PDFNumber';
export { default as PDFObject } from 'pdf-lib/cjs/core/objects/PDFObject';
export { default as PDFRawStream } from 'pdf-lib/cjs/core/objects/PDFRawStream';
export { default as PDFString } from 'pdf-lib/cjs/core/objects/PDFString';
export { default as PDFContext } from 'pdf-lib/cjs/core/PDFContext';
export { decodePDFRawStream } from 'pdf-lib/cjs/core/streams/decode';
export { pdfDocEncodingDecode } from 'pdf-lib/cjs/utils/pdfDocEncoding';
