import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { DocumentLines, PdfTile } from '@/components/documents/DocumentLines';
import { useCardStyles } from '@/components/documents/cardStyles';
import { ScrollingBody } from '@/components/Frame';
import { ToolFrame, type ToolShell } from '@/components/jobs/ToolFrame';
import { useToolRun } from '@/components/jobs/useToolRun';
import { Notice } from '@/components/Notice';
import { problemOf } from '@/components/problems';
import { toastDone } from '@/components/toasts';
import { TOOL_CATALOG, type ToolRoute } from '@/components/toolCatalog';
import { documentById, useDocumentById, type Job, type PdfDocument, type ToolInput } from '@/services';

import { useDropTarget } from './arrivals';
import { useToolImports } from './ImportTray';
import { PasswordPrompt } from './PasswordPrompt';
import { requestDocuments } from './requestDocuments';

export interface ChosenSource {
  document: PdfDocument;
  /** For ToolFrame. */
  shell: ToolShell;
  /** The file, with its Change button. */
  card: ReactNode;
  /** The choices of the job being retried, for as long as this is its file. */
  earlier: Job['params'];
}

function SourceCard({ document, onChange }: { document: PdfDocument; onChange: () => void }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={styles.card}>
      <View style={styles.main}>
        <PdfTile />
        <DocumentLines document={document} />
      </View>
      <PushButton title="Change" hint="Chooses another PDF" look="plain" compact onPress={onChange} />
    </View>
  );
}

interface SingleSourceProps {
  tool: ToolRoute;
  documentId?: string;
  earlier?: Job['params'];
  children: (source: ChosenSource) => ReactNode;
}

/** Gets one PDF for a tool. Choosing another starts the form afresh, so no page or password carries over. */
export function SingleSource({ tool, documentId, earlier = {}, children }: SingleSourceProps): ReactElement {
  const { title, help, glyph } = TOOL_CATALOG[tool];
  const run = useToolRun();
  const { dock } = useToolImports();
  const [chosen, setChosen] = useState(() => (documentId === undefined ? undefined : documentById(documentId)));
  // With "Keep originals" off, the job itself deletes the source just before it ends.
  const document = useDocumentById(chosen?.id) ?? (run.job ? chosen : undefined);
  const shell = { title, run, dock };

  function takeSource([first, ...others]: PdfDocument[]): void {
    run.forgetFailure();
    setChosen(first);
    if (others.length > 0) toastDone('This tool takes one PDF. The others are in Files');
  }
  useDropTarget((documents) => !run.job && takeSource(documents));
  const askForSource = (): void => void requestDocuments({ many: false }, takeSource);

  if (!document) {
    return (
      <ToolFrame {...shell}>
        <BlankPage glyph={glyph} title={chosen ? 'file deleted' : 'Start with a PDF'} help={`${help}.`}>
          <PushButton title="Choose PDF" look="gradient" glyph="document-outline" onPress={askForSource} />
        </BlankPage>
      </ToolFrame>
    );
  }
  const card = <SourceCard document={document} onChange={askForSource} />;
  return (
    <Fragment key={document.id}>
      {children({ document, shell, card, earlier: document.id === documentId ? earlier : {} })}
    </Fragment>
  );
}

export interface OpenedSource extends ChosenSource {
  input: ToolInput;
  pageCount: number;
}

interface WhenOpenedProps {
  source: ChosenSource;
  children: (source: OpenedSource) => ReactNode;
}

function WhenOpened({ source, children }: WhenOpenedProps): ReactNode {
  const { document, shell, card } = source;
  const [password, setPassword] = useState<string>();

  if (document.needsPassword && password === undefined) {
    return (
      <ToolFrame {...shell}>
        <PasswordPrompt document={document} above={card} onAccepted={setPassword} />
      </ToolFrame>
    );
  }
  if (document.pageCount === null) {
    return (
      <ToolFrame {...shell}>
        <ScrollingBody>
          {card}
          <Notice tone="error" {...problemOf('damaged')} />
        </ScrollingBody>
      </ToolFrame>
    );
  }
  return children({ ...source, input: { documentId: document.id, password }, pageCount: document.pageCount });
}

/** SingleSource for tools that show pages: it asks for the password first, where one is needed. */
export function PagedSource({
  children,
  ...choice
}: Omit<SingleSourceProps, 'children'> & Pick<WhenOpenedProps, 'children'>): ReactElement {
  return <SingleSource {...choice}>{(source) => <WhenOpened source={source}>{children}</WhenOpened>}</SingleSource>;
}
