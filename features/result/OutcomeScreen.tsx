import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, PushButton } from '@/components/Buttons';
import { everydayEntries } from '@/components/documents/actions';
import { DeletedLines, DocumentLines, PdfTile } from '@/components/documents/DocumentLines';
import { useCardStyles } from '@/components/documents/cardStyles';
import { Frame, Masthead, Panel } from '@/components/Frame';
import { GlyphTile } from '@/components/Glyph';
import { JOB_LOOKS } from '@/components/jobs/jobLooks';
import { counted } from '@/components/phrases';
import { Words } from '@/components/Words';
import { SPACE } from '@/constants/theme';
import { useRoutes, type RouteProps } from '@/hooks/useRoutes';
import { useDocumentById, useJobById, type Job } from '@/services';

function OutputCard({ id, alone }: { id: string; alone: boolean }): ReactElement {
  const navigation = useRoutes();
  const document = useDocumentById(id);
  return (
    <Panel style={styles.card}>
      <View style={styles.file}>
        <PdfTile />
        {document ? <DocumentLines document={document} /> : <DeletedLines />}
      </View>
      {document && (
        <ButtonRow>
          {everydayEntries(navigation, document).map(({ title, glyph, act }) => (
            <PushButton
              key={title}
              title={title}
              label={alone ? title : `${title} ${document.name}`}
              look={alone && title === 'Share' ? 'primary' : 'tinted'}
              glyph={title === 'Share' ? glyph : undefined}
              compact
              onPress={act}
              style={styles.action}
            />
          ))}
        </ButtonRow>
      )}
    </Panel>
  );
}

function Applause({ job }: { job: Job }): ReactElement {
  const count = job.outputIds.length;
  return (
    <View style={styles.applause}>
      <GlyphTile name="checkmark" size={72} radius={36} tone="success" />
      <Words size="title" headingLevel={2} centered style={styles.headline}>
        {JOB_LOOKS[job.type].done}
      </Words>
      <Words tone="secondary" centered>
        {count === 1 ? 'Saved in Files, on this device.' : `${counted(count, 'file')} saved in Files, on this device.`}
      </Words>
    </View>
  );
}

export function OutcomeScreen({ navigation, route }: RouteProps<'Result'>): ReactElement {
  const job = useJobById(route.params.jobId);
  const outputIds = job?.outputIds ?? [];
  return (
    <Frame
      header={<Masthead title="Result" onBack={() => navigation.goBack()} />}
      footer={<PushButton title="Done" look="outlined" onPress={() => navigation.popTo('Tabs', { screen: 'Tools' })} />}
    >
      <FlashList
        data={outputIds}
        keyExtractor={String}
        contentContainerStyle={useCardStyles().list}
        ListHeaderComponent={job && <Applause job={job} />}
        renderItem={({ item }) => <OutputCard id={item} alone={outputIds.length === 1} />}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  applause: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.lg },
  headline: { marginTop: SPACE.sm },
  card: { padding: 12, marginBottom: SPACE.sm },
  file: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  action: { flexGrow: 1 },
});
