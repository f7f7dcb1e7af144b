import { StyleSheet } from 'react-native';
import PanelFrame from '../common/PanelFrame';
import LedPanel from '../panel/LedPanel';

const BANNER_STYLE = {
  dotStyle: 'star',
  colorMode: 'gradient',
  gradient: 'flame',
  holdStill: true
};
const COLUMN_COUNT = 41;
const ROW_COUNT = 11;

/** `text` fits if it has at most 6 characters. */
export default function ProBanner({ text }) {
  return (
    <PanelFrame>
      <LedPanel
        sign={{ ...BANNER_STYLE, lines: [text] }}
        columnCount={COLUMN_COUNT}
        rowCount={ROW_COUNT}
        isPaused
        style={styles.panel}
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  panel: { aspectRatio: COLUMN_COUNT / ROW_COUNT }
});
