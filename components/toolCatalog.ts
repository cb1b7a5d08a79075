import type { GradientName } from '@/constants/theme';
import type { StackNavigation } from '@/hooks/useRoutes';
import type { Job } from '@/services';

import type { GlyphName } from './Glyph';

export type ToolRoute = 'Merge' | 'Split' | 'DeletePages' | 'Lock';

interface ToolLook {
  title: string;
  help: string;
  /** Its entry in a file's menu. */
  useIn: string;
  glyph: GlyphName;
  gradient: GradientName;
}

export const TOOL_CATALOG: Record<ToolRoute, ToolLook> = {
  Merge: {
    title: 'Merge',
    help: 'Combine PDFs into one, in your order',
    useIn: 'Use in Merge',
    glyph: 'layers-outline',
    gradient: 'teal',
  },
  Split: {
    title: 'Split / Extract',
    help: 'Cut a PDF into parts, or pull out pages',
    useIn: 'Use in Split',
    glyph: 'cut-outline',
    gradient: 'violet',
  },
  DeletePages: {
    title: 'Delete Pages',
    help: 'Remove blank or wrong pages',
    useIn: 'Use in Delete pages',
    glyph: 'trash-bin-outline',
    gradient: 'amber',
  },
  Lock: {
    title: 'Lock / Unlock',
    help: 'Add a password, or take one off',
    useIn: 'Use in Lock',
    glyph: 'lock-closed-outline',
    gradient: 'green',
  },
};

export const TOOL_ROUTES = Object.keys(TOOL_CATALOG) as ToolRoute[];

/** Tools that take one source use the first id. */
export function openTool(
  navigation: StackNavigation,
  tool: ToolRoute,
  documentIds: string[],
  earlier?: Job['params'],
): void {
  if (tool === 'Merge') navigation.push(tool, { documentIds });
  else navigation.push(tool, documentIds.length > 0 ? { documentId: documentIds[0], earlier } : undefined);
}
