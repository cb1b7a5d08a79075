import { useRef, useState, type ReactElement } from 'react';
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

  function moveSlot(slot: MergeSlot, to: number): void {
    setSlots((before) => withSlotMoved(before, slot.key, to));
    setHasHandiwork(true);
    AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${slots.length}`);
  }

  function removeSlot(slot: MergeSlot): void {
    run.forgetFailure();
    setSlots((before) => before.filter(({ key }) => key !== slot.key));
    AccessibilityInfo.announceForAccessibility('Removed from the list');
  }

  async function mergeList(): Promise<void> {
    if (!name.success) return;
    setIsChecking(true);
    const accepted = await passwords.check(passwords.waiting);
    setIsChecking(false);
    const blocked = documents.findIndex((document) => document.needsPassword && !accepted.has(document.id));
    if (blocked >= 0) return list.current?.scrollToIndex({ index: blocked });
    const inputs = documents.map(({ id }) => ({ documentId: id, password: accepted.get(id) }));
    run.begin(() => startMerge(inputs, name.data));
  }

  const isRefused = (document: PdfDocument): boolean => passwords.entryOf(document).status === 'refused';

  function drawSlot(slot: MergeSlot, grip: SlotGrip): ReactElement {
    const document = documentById(slot.documentId);
    const culpritId = run.failed?.inputIds[run.failed.failedInput ?? -1];
    return (
      <SlotRow
        document={document}
        index={slots.indexOf(slot)}
        count={slots.length}
        {...grip}
        faulty={!document || isRefused(document) || document.id === culpritId}

        onMove={(to) => moveSlot(slot, to)}
        onRemove={() => removeSlot(slot)}
      >
        {document?.needsPassword && <SlotPassword document={document} passwords={passwords} />}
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
