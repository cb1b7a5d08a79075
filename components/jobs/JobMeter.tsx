import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { cancelJob, useJobs, type Job } from '@/services';

import { PushButton } from '../Buttons';
import { Meter, percentOf } from '../Meter';
import { Words } from '../Words';
import { JOB_LOOKS } from './jobLooks';

export function JobMeter({ job }: { job: Job }): ReactElement {
  const waiting = job.status === 'pending';
  const percent = useJobs(({ progress }) => (waiting ? 0 : percentOf(progress)));
  const { name, doing } = JOB_LOOKS[job.type];

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.caption}>
          <Words size="name" aria-live="polite" style={styles.doing}>
            {waiting ? 'Waiting for another job to finish' : `${doing}…`}
          </Words>
          {!waiting && (
            <Words size="name" tone="secondary">
              {`${percent}%`}
            </Words>
          )}
        </View>
        <Meter label={`${name} progress`} fraction={percent / 100} />
      </View>
      <PushButton title="Cancel" look="outlined" onPress={() => cancelJob(job.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  progress: { flex: 1, gap: 6 },
  caption: { flexDirection: 'row', gap: SPACE.sm },
  doing: { flex: 1 },
});
