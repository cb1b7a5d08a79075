import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const newId = (): string => v4();

/** Tells this launch, or this browser tab, from every other. */
export const INSTANCE_ID = newId();

export const DOCUMENTS_FOLDER = 'documents';
/** Holds a folder for each instance, so that one tab's launch leaves another's work alone. */
export const SCRATCH_ROOT = 'scratch';
export const SCRATCH_FOLDER = `${SCRATCH_ROOT}/${INSTANCE_ID}`;

export const newScratchPath = (): string => `${SCRATCH_FOLDER}/${newId()}.pdf`;

/** Where copies of a stored file wait for the apps that it was shared with. */
export const shareFolderOf = (path: string): string => `${SCRATCH_FOLDER}/shared-${path.replace(/\W/g, '-')}`;
