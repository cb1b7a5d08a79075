import type { ReactElement } from 'react';

import { ButtonRow, PushButton, SHARE_ROW } from '@/components/Buttons';
import { Panel } from '@/components/Frame';
import { JOB_LOOKS } from '@/components/jobs/jobLooks';
import { JobMeter } from '@/components/jobs/JobMeter';
import { Notice } from '@/components/Notice';
import { listPhrase } from '@/components/phrases';
import { jobProblem } from '@/components/problems';
import { openTool } from '@/components/toolCatalog';
import { Words } from '@/components/Words';
import { useRoutes } from '@/hooks/useRoutes';
import { dismissJobs, documentById, isJobActive, useAllDocuments, useJobs, type Job } from '@/services';

function JobCard({ job }: { job: Job }): ReactElement {
  const navigation = useRoutes();
  const { name, tool } = JOB_LOOKS[job.type];
  // Redraws when an input is renamed or deleted.
  useAllDocuments();
  const inputNames = job.inputIds.map((id) => documentById(id)?.name ?? 'file deleted');

  // Passwords were never kept, so a retry goes back through the tool.
  function reopenTool(): void {
    if (tool === 'TextPage') navigation.navigate(tool, { forMerge: false });
    else openTool(navigation, tool, job.inputIds, job.params);
    void dismissJobs([job.id]);
  }

  return (
    <Panel role="group" aria-label={`${name} job`}>
      <Words size="name" numberOfLines={3}>
        {inputNames.length > 0 ? `${name}: ${listPhrase(inputNames, 3)}` : name}
      </Words>
      {job.error === null ? (
        <JobMeter job={job} />
      ) : (
        <>
          <Notice tone="error" {...jobProblem(job.error)} />
          <ButtonRow>
            <PushButton
              title="Dismiss"
              look="outlined"
              compact
              onPress={() => dismissJobs([job.id])}
              style={SHARE_ROW}
            />
            <PushButton title="Retry" compact onPress={reopenTool} style={SHARE_ROW} />
          </ButtonRow>
        </>
      )}
    </Panel>
  );
}

/** Jobs that run, wait or failed while their own screen was closed. */
export function OpenJobs(): ReactElement[] {
  return useJobs((state) => state.jobs)
    .filter((job) => isJobActive(job) || job.status === 'failed')
    .reverse()
    .map((job) => <JobCard key={job.id} job={job} />);
}
