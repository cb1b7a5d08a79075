import { Dict, Ref } from './objects';
import { PDFArray, PDFHexString, PDFString, type PDFObject } from './pdfLib';

export interface PrintHooks {
  ref(ref: Ref): string;
  /** Sees every dictionary, at any depth, and returns what to write in its place. */
  rewrite(dict: Dict): PDFObject;
}

export type StringSealer = (string: PDFObject) => PDFObject;

const AS_IS: PrintHooks = { ref: (ref) => ref.toString(), rewrite: (dict) => dict };

/** The syntax of an object, one character for each byte. */
export function print(object: PDFObject, hooks: PrintHooks = AS_IS, seal?: StringSealer): string {
  if (object instanceof Ref) return hooks.ref(object);
  if (object instanceof Dict) {
    const dict = hooks.rewrite(object);
    if (!(dict instanceof Dict)) return print(dict, hooks, seal);
    let text = '<<';
    dict.map.forEach((value, key) => {
      text += key.toString() + ' ' + print(value, hooks, seal);
    });
    return text + '>>';
  }
  if (object instanceof PDFArray) {
    const items = object.asArray().map((item) => print(item, hooks, seal));
    return '[' + items.join(' ') + ']';
  }
  if (seal && (object instanceof PDFString || object instanceof PDFHexString)) return seal(object).toString();
  return object.toString();
}
