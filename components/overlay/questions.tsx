import { ButtonRow, PushButton, SHARE_ROW } from '../Buttons';
import { presentOverlay } from './overlayStack';
import { CenterDialog } from './surfaces';

interface Question {
  title: string;
  detail: string;
  /** The button that goes ahead with something that cannot be undone. */
  proceed: string;
  decline?: string;
}

export async function askToProceed({ title, detail, proceed, decline = 'Cancel' }: Question): Promise<boolean> {
  const agreed = await presentOverlay<true>((answer, dismiss) => (
    <CenterDialog title={title} subtitle={detail}>
      <ButtonRow>
        <PushButton title={decline} look="outlined" onPress={dismiss} style={SHARE_ROW} />
        <PushButton title={proceed} look="danger" onPress={() => answer(true)} style={SHARE_ROW} />
      </ButtonRow>
    </CenterDialog>
  ));
  return agreed === true;
}
