import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Frame, Masthead, ScrollingBody } from '@/components/Frame';
import { ImportTray } from '@/features/importing';

import { OpenJobs } from './OpenJobs';
import { RecentOutputs } from './RecentOutputs';
import { ToolBento } from './ToolBento';

export function ToolsHome(): ReactElement {
  // A job shows on its own screen while that is open.
  const isFocused = useIsFocused();
  return (
    <Frame
      header={<Masthead large title="Pagefold" subtitle="PDF tools that stay on your device" />}
      dock={<ImportTray />}
    >
      <ScrollingBody>
        {isFocused && <OpenJobs />}
        <ToolBento />
        <RecentOutputs />
      </ScrollingBody>
    </Frame>
  );
}
