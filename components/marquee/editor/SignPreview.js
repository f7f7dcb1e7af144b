import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../../constants/theme';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { computePreviewBounds } from '../../../libs/signs/previewBounds';
import { usePatternStore } from '../../../stores/patternStore';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import { useSignStore } from '../../../stores/signStore';
import PanelFrame from '../../common/PanelFrame';
import LedPanel from '../../panel/LedPanel';

/** Plays the draft in the Display's shape. Invalid text falls back to the stored or sample text. */
export default function SignPreview() {
  const { t } = useTranslation();
  const { width, height, isWide } = useWindowLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const patterns = usePatternStore((state) => state.patterns);
  const signId = useSignDraftStore((state) => state.signId);
  const signStyle = useSignDraftStore((state) => state.style);
  const validLines = useSignDraftStore((state) => (state.textError ? null : state.lines));
  const storedLines = useSignStore((state) => state.signs.find(({ id }) => id === signId)?.lines);
  const lines = validLines ?? storedLines ?? [t('marquee.sampleText')];

  const bounds = computePreviewBounds({ width, height, keyboardHeight });
  const isFullWidth = !isWide && bounds.maxWidth >= width;

  return (
    <View style={[styles.container, !isFullWidth && styles.insetContainer]}>
      <PanelFrame
        style={[styles.frame, { maxWidth: bounds.maxWidth }, isFullWidth && styles.fullWidthFrame]}
      >
        <LedPanel
          sign={{ ...signStyle, lines }}
          patterns={patterns}
          style={{ aspectRatio: bounds.aspectRatio }}
        />
      </PanelFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: SPACING.md },
  insetContainer: { paddingHorizontal: SPACING.lg },
  frame: { width: '100%' },
  fullWidthFrame: { borderWidth: 0, borderRadius: 0 }
});
