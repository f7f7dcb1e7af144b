import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useDigitColor from '../../hooks/clock/useDigitColor';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { layoutReadout } from '../../libs/time/readoutLayout';
import AppText from '../common/AppText';
import SegmentDigits from '../common/SegmentDigits';

/**
 * Seven-segment `digits` that fill their parent, with optional `smallDigits` and `period` beside
 * them and a `caption` below. `isAlert` enlarges the caption. `label` is the spoken reading.
 */
export default function Readout({
  digits,
  smallDigits,
  period,
  label = digits,
  caption,
  captionColor = COLORS.secondaryText,
  isAlert = false
}) {
  const [color] = useDigitColor();
  const [box, handleLayout] = useMeasuredSize();
  const layout = box && layoutReadout({ digits, smallDigits, caption, isAlert }, box);

  return (
    <View onLayout={handleLayout} style={styles.box}>
      {layout && (
        <View style={[styles.content, { gap: Math.max(SPACING.sm, layout.gap) }]}>
          <View accessible role="timer" aria-label={label}>
            <View aria-hidden style={[!layout.isStacked && styles.row, { gap: layout.gap }]}>
              {layout.lines.map((line, index) => (
                <SegmentDigits key={index} text={line} size={layout.digitSize} color={color} />
              ))}
              {smallDigits && (
                <View style={layout.isStacked ? styles.bottomRow : styles.sideColumn}>
                  <SegmentDigits text={smallDigits} size={layout.smallDigitSize} color={color} />
                  {period && (
                    <AppText
                      variant="header"
                      color={color}
                      allowFontScaling={false}
                      style={layout.periodFont}
                    >
                      {period}
                    </AppText>
                  )}
                </View>
              )}
            </View>
          </View>
          {caption && (
            <AppText
              variant={isAlert ? 'heading' : 'body'}
              color={isAlert ? COLORS.text : captionColor}
              allowFontScaling={!isAlert}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.captionFont}
            >
              {caption}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  // Absolute, so that the digits' size cannot feed back into the measured box.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  sideColumn: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  bottomRow: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-around' }
});
