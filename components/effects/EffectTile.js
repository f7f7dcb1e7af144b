import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEffectsStore } from '../../stores/effectsStore';
import OptionTile from '../common/OptionTile';
import EffectThumbnail from './EffectThumbnail';

const THUMBNAIL_INSET = 6;

export default function EffectTile({ effect, height }) {
  const { t } = useTranslation();
  const preset = useEffectsStore((state) => state.presets[effect]);
  const isSelected = useEffectsStore((state) => state.selectedEffect === effect);
  const selectEffect = useEffectsStore((state) => state.selectEffect);

  return (
    <OptionTile
      label={t(`effects.names.${effect}`)}
      isSelected={isSelected}
      onSelect={() => selectEffect(effect)}
      style={[styles.tile, { height }]}
    >
      <EffectThumbnail preset={preset} style={styles.thumbnail} />
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: THUMBNAIL_INSET },
  thumbnail: { marginHorizontal: THUMBNAIL_INSET }
});
