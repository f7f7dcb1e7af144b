import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SaveStatus from '../components/marquee/editor/SaveStatus';
import SignEditor from '../components/marquee/editor/SignEditor';
import SignTitle from '../components/marquee/editor/SignTitle';
import useDraftExit from '../hooks/marquee/useDraftExit';
import useBackGuard from '../hooks/useBackGuard';
import { isOverLimit } from '../libs/signs/signDraft';
import { useSignDraftStore } from '../stores/signDraftStore';

/** Takes no parameters: it edits the sign that is open in the draft store. */
export default function SignEditorScreen() {
  const isTextOverLimit = useSignDraftStore(isOverLimit);
  const exitDraft = useDraftExit();
  useBackGuard(isTextOverLimit, exitDraft);

  const header = (
    <ScreenHeader title={<SignTitle />}>
      <SaveStatus />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <SignEditor />
    </Screen>
  );
}
