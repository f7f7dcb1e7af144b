import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import useDraftTokenRenaming from '../../../hooks/marquee/useDraftTokenRenaming';
import useIsScreenActive from '../../../hooks/useIsScreenActive';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import ScrollBody from '../../common/ScrollBody';
import ColorControls from './ColorControls';
import DotControls from './DotControls';
import EditorActions from './EditorActions';
import MessageCard from './MessageCard';
import MessageNotices from './MessageNotices';
import MotionControls from './MotionControls';
import SignPreview from './SignPreview';
import TabbedControls from './TabbedControls';

/**
 * Edits the draft. A phone shows one group of controls at a time, a tablet all three. The message
 * field has the same position in the tree in every layout, so a rotation keeps its focus.
 */
export default function SignEditor() {
  const { isTablet, isLandscape } = useWindowLayout();
  const isScreenActive = useIsScreenActive();
  const draftKey = useSignDraftStore((state) => state.draftKey);
  const saveDraft = useSignDraftStore((state) => state.saveDraft);
  useDraftTokenRenaming();

  // The cleanup flushes the autosave on blur, on unmount and when the app leaves the foreground.
  useEffect(() => (isScreenActive ? saveDraft : undefined), [isScreenActive, saveDraft]);

  return (
    <View style={[styles.fill, isLandscape && styles.columns]}>
      <View style={isLandscape && styles.previewColumn}>
        <SignPreview />
        {isTablet && isLandscape && (
          <ScrollBody>
            <MotionControls />
          </ScrollBody>
        )}
        {isLandscape && <EditorActions hasDivider={false} />}
      </View>
      <View style={styles.fill}>
        <ScrollBody key={draftKey}>
          <MessageCard />
          <MessageNotices />
          {isTablet ? (
            <>
              <DotControls />
              <ColorControls />
              {!isLandscape && <MotionControls />}
            </>
          ) : (
            <TabbedControls />
          )}
        </ScrollBody>
        {!isLandscape && <EditorActions hasDivider />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row-reverse' },
  previewColumn: { flex: 1, justifyContent: 'space-between' }
});
