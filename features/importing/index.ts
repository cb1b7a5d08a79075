export { DropVeil, useArrivals, useDropTarget } from './arrivals';
export { ImportTray, useToolImports } from './ImportTray';
export { BLANK_ENTRY, EMPTY_REFUSAL, judgePassword, type PasswordEntry } from './passwordEntry';
export { ForgotPassword, PasswordEntryField, PasswordPrompt } from './PasswordPrompt';
export { requestDocuments } from './requestDocuments';
export { PagedSource, SingleSource, type ChosenSource, type OpenedSource } from './SingleSource';
