import { StyleSheet, View } from 'react-native';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { measureSegmentText } from '../../libs/text/segmentText';
import SegmentDigits from './SegmentDigits';

/** SegmentDigits at the largest size that fits the box given by `style`. */
export default function FittedDigits({ text, style, ...digitProps }) {
  const [box, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={[styles.box, style]}>
      {box && (
        <SegmentDigits
          text={text}
          size={Math.floor(Math.min(box.height, box.width / measureSegmentText(text)))}
          style={styles.digits}
          {...digitProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the digits' size cannot feed back into the measured box.
  digits: { position: 'absolute' }
});
