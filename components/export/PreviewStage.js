import { StyleSheet, View } from 'react-native';
import { ASPECT_RATIOS } from '../../constants/export';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import PanelFrame from '../common/PanelFrame';

/** Centres the largest frame of shape `aspect` in the available space. */
export default function PreviewStage({ aspect, children }) {
  const [size, handleLayout] = useMeasuredSize();
  const aspectRatio = ASPECT_RATIOS[aspect];
  const width = size && Math.min(size.width, size.height * aspectRatio);

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {size && (
        <PanelFrame style={[styles.frame, { width, height: width / aspectRatio }]}>
          {children}
        </PanelFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' }
});
