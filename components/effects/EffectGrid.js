import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EFFECT_IDS } from '../../constants/effects';
import { SPACING } from '../../constants/theme';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import useWindowLayout from '../../hooks/useWindowLayout';
import Grid from '../common/Grid';
import EffectTile from './EffectTile';

const COLUMN_COUNT = 3;
const ROW_COUNT = Math.ceil(EFFECT_IDS.length / COLUMN_COUNT);
const MIN_HEIGHT = 244;

/** The effects as tiles that share the free height of the parent. */
function EffectGrid() {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const minHeight = MIN_HEIGHT * fontScale;
  const tileHeight = size && (size.height - (ROW_COUNT - 1) * SPACING.sm) / ROW_COUNT;

  return (
    <View onLayout={handleLayout} style={[styles.container, { minHeight }]}>
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <Grid role="radiogroup" aria-label={t('effects.gridLabel')} columnCount={COLUMN_COUNT}>
            {EFFECT_IDS.map((effect) => (
              <EffectTile key={effect} effect={effect} height={tileHeight} />
            ))}
          </Grid>
        </View>
      )}
    </View>
  );
}

// Memoized, so that a slider step renders only the selected tile.
export default memo(EffectGrid);

const styles = StyleSheet.create({
  container: { flexGrow: 1 }
});
