import { useCallback, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type FlatList } from 'react-native';

import { Blank } from '@/components/Blank';
import { PushButton } from '@/components/Buttons';
import { nameSchema } from '@/components/documents/nameSchema';
import { TextField } from '@/components/Fields';
import { Panel } from '@/components/Frame';
import { ToolFrame, UnlockedOutputNotice } from '@/components/jobs/ToolFrame';
import { useToolRun } from '@/components/jobs/useToolRun';
import { Notice } from '@/components/Notice';
import { counted, sizePhrase, totalSizeOf } from '@/components/phrases';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { Words } from '@/components/Words';
import { MERGE_WARNING_BYTES } from '@/constants/limits';
import { GUTTER, SPACE } from '@/constants/theme';
import { useDropTarget, useToolImports } from '@/features/importing';
import { useFieldReveal } from '@/hooks/useKeyboard';
import type { RouteProps } from '@/hooks/useRoutes';
import { defaultMergeName, documentById, startMerge, useAllDocuments, type PdfDocument } from '@/services';

import { slotsFor, withSlotMoved, type MergeSlot } from './mergeOrder';
import { MergeSources } from './MergeSources';
import { ReorderList } from './ReorderList';
import type { SlotGrip } from './reorderListProps';
import { SlotPassword } from './SlotPassword';
import { SlotRow } from './SlotRow';
import { useMergePasswords } from './useMergePasswords';

function tallyPhrase(documents: readonly PdfDocument[]): string {
  const pages = documents.reduce((sum, document) => sum + (document.pageCount ?? NaN), 0);
  return [counted(documents.length, 'file'), pages > 0 && `${counted(pages, 'page')} in all`]
    .filter(Boolean)
    .join(' · ');
}

export function MergeScreen({ route: { params } }: RouteProps<'Merge'>): ReactElement {
  const run = useToolRun();
  const { dock, isImporting } = useToolImports();
  const list = useRef<FlatList<MergeSlot>>(null);
  const [slots, setSlots] = useState(() => slotsFor(params?.documentIds ?? []));
  const [typedName, setTypedName] = useState(defaultMergeName);
  const [hasHandiwork, setHasHandiwork] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const [lastCreatedId, setLastCreatedId] = useState<string>();

  // Redraws when a file is deleted, or reveals its page count.
  useAllDocuments();
  const documents = slots.flatMap((slot) => documentById(slot.documentId) ?? []);
  const passwords = useMergePasswords(documents);
  const name = nameSchema.safeParse(typedName);
  const totalBytes = totalSizeOf(documents);

  const appendIds = (ids: string[]): void => setSlots((before) => [...before, ...slotsFor(ids)]);
  const appendDocuments = (added: PdfDocument[]): void => appendIds(added.map((document) => document.id));
  if (params?.createdId !== undefined && params.createdId !== lastCreatedId) {
    setLastCreatedId(params.createdId);
    appendIds([params.createdId]);
  }

  useDropTarget(appendDocuments);
  useFieldReveal(() => list.current?.getNativeScrollRef());
  useDiscardGuard(
    hasHandiwork && slots.length > 1 && !run.job,
    'Discard this list?',
    'The PDFs stay in Files, but their order is lost.',
  );

  // These keep their identity, so that typing in one field does not redraw every row.
  const moveSlot = useCallback((slot: MergeSlot, to: number) => {
    setSlots((before) => withSlotMoved(before, slot.key, to));
    setHasHandiwork(true);
    AccessibilityInfo.announceForAccessibility(`Moved to place ${to + 1}`);
  }, []);
  const { forgetFailure } = run;
  const removeSlot = useCallback(
    (slot: MergeSlot) => {
      forgetFailure();
      setSlots((before) => before.filter(({ key }) => key !== slot.key));
      AccessibilityInfo.announceForAccessibility('Removed from the list');
    },
    [forgetFailure],
  );

  /** The passwords accepted so far. If one of these files is refused, its row is brought into view instead. */
  async function checkOrReveal(locked: PdfDocument[]): Promise<Map<string, string> | undefined> {
    const accepted = await passwords.check(locked);
    const refused = locked.find(({ id }) => !accepted.has(id));
    if (!refused) return accepted;
    list.current?.scrollToIndex({
      index: slots.findIndex((slot) => slot.documentId === refused.id),
      viewOffset: GUTTER,
    });
    return undefined;
  }

  async function mergeList(): Promise<void> {
    if (!name.success) return;
    setIsChecking(true);
    const accepted = await checkOrReveal(passwords.waiting);
    setIsChecking(false);
    if (!accepted) return;
    const inputs = documents.map(({ id }) => ({ documentId: id, password: accepted.get(id) }));
    run.begin(() => startMerge(inputs, name.data));
  }

  const isRefused = (document: PdfDocument): boolean => passwords.entryOf(document).status === 'refused';

  function drawSlot(slot: MergeSlot, grip: SlotGrip): ReactElement {
    const document = documentById(slot.documentId);
    const culpritId = run.failed?.inputIds[run.failed.failedInput ?? -1];
    return (
      <SlotRow
        slot={slot}
        document={document}
        index={slots.indexOf(slot)}
        count={slots.length}
        {...grip}
        faulty={!document || isRefused(document) || document.id === culpritId}

        onMove={moveSlot}
        onRemove={removeSlot}
      >
        {document?.needsPassword && (
          <SlotPassword document={document} passwords={passwords} onCheck={() => checkOrReveal([document])} />
        )}
      </SlotRow>
    );
  }

  const obstacle = [
    isImporting && 'Waiting for the import to finish',
    documents.length < slots.length && 'Remove the deleted file from the list',
    slots.length === 1 && 'Add at least one more PDF',
    documents.some(isRefused) && 'A file marked in red needs its password',
    !name.success && 'The output name needs fixing',
  ].find(Boolean);

  const footer = (
    <>
      {documents.some((document) => document.isEncrypted) && <UnlockedOutputNotice output="The merged file" />}
      {totalBytes > MERGE_WARNING_BYTES && (
        <Notice
          tone="warning"
          detail={`These files add up to more than ${sizePhrase(MERGE_WARNING_BYTES)}. The device may run out of memory.`}
        />
      )}
      {obstacle && (
        <Words size="help" tone="secondary" centered>
          {obstacle}
        </Words>
      )}
      <PushButton
        title="Merge"
        disabled={slots.length < 2 || Boolean(obstacle)}
        busy={isChecking}
        onPress={mergeList}
      />
    </>
  );

  return (
    <ToolFrame
      title="Merge"
      subtitle={slots.length > 0 ? tallyPhrase(documents) : undefined}
      run={run}
      dock={dock}
      footer={footer}
    >
      <ReorderList
        ref={list}
        slots={slots}
        drawSlot={drawSlot}
        onMove={moveSlot}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <MergeSources onDocuments={appendDocuments} />
            {slots.length > 1 && (
              <Words size="detail" tone="secondary" centered>
                Drag a handle to reorder. Swipe left to remove.
              </Words>
            )}
          </View>
        }
        ListEmptyComponent={
          <Blank
            glyph="layers-outline"
            title="Add two or more PDFs"
            help="They are joined in the order of this list."
          />
        }
        ListFooterComponent={
          <Panel>
            <TextField
              label="Output name"
              value={typedName}
              error={name.error?.issues[0].message}
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={(text) => {
                setTypedName(text);
                setHasHandiwork(true);
              }}
            />
          </Panel>
        }
      />
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  header: { gap: 12, marginBottom: SPACE.sm },
});
