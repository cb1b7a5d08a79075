import { nameOf } from './objects';
import type { PDFName } from './pdfLib';

// prettier-ignore
const SPELLINGS = [
  'A', 'ADBE', 'AESV2', 'AESV3', 'AF', 'AP', 'AS', 'AcroForm', 'Adobe.PubSec', 'Annots', 'BBox', 'BS', 'BaseState',
  'Bead', 'BitsPerComponent', 'Border', 'ByteRange', 'C', 'CF', 'CFM', 'CO', 'Catalog', 'Ch', 'CharProcs',
  'ColorSpace', 'Colors', 'Columns', 'Configs', 'Contents', 'Count', 'CropBox', 'Crypt', 'D', 'DA', 'DPart', 'DR',
  'DV', 'DecodeParms', 'DefaultCMYK', 'DefaultGray', 'DefaultRGB', 'Dest', 'Dests', 'DocOpen', 'EFF', 'EmbeddedFile',
  'EmbeddedFiles', 'Encrypt', 'EncryptMetadata', 'ExtGState', 'ExtensionLevel', 'Extensions', 'F', 'FT', 'Fields',
  'Filter', 'First', 'Fit', 'Fl', 'FlateDecode', 'Font', 'Form', 'G', 'GoTo', 'Hide', 'ID', 'Index', 'Info',
  'JavaScript', 'Kids', 'L', 'Length', 'Linearized', 'Link', 'Locked', 'MediaBox', 'Metadata', 'N', 'Name', 'Named',
  'Names', 'NeedAppearances', 'Next', 'None', 'O', 'OCGs', 'OCProperties', 'OE', 'OFF', 'ON', 'ObjStm', 'Opt',
  'Order', 'Outlines', 'OutputIntents', 'P', 'Page', 'Pages', 'Parent', 'Pattern', 'PieceInfo', 'Predictor', 'Prev',
  'ProcSet', 'Properties', 'Q', 'R', 'RBGroups', 'Rect', 'ResetForm', 'Resources', 'Root', 'Rotate', 'S', 'SMask',
  'Shading', 'SigFlags', 'Size', 'Standard', 'StdCF', 'StmF', 'StrF', 'StructElem', 'StructParent', 'StructParents',
  'StructTreeRoot', 'SubFilter', 'SubmitForm', 'Subtype', 'T', 'Thread', 'Title', 'Type', 'U', 'UE', 'Unchanged',
  'V', 'V2', 'Version', 'ViewerPreferences', 'W', 'Widget', 'XObject', 'XRef', 'XRefStm',
] as const;

/** The names that the engine looks for. */
export const N = Object.fromEntries(SPELLINGS.map((spelling) => [spelling, nameOf(spelling)])) as Record<
  (typeof SPELLINGS)[number],
  PDFName
>;
