import { StyleSheet, View } from 'react-native';
import { DEFAULT_SIGN_STYLE } from '../../../constants/sign';
import { COLORS, LED_COLORS, SPACING } from '../../../constants/theme';
import useStillImage from '../../../hooks/panel/useStillImage';
import { composeSymbolRow } from '../../../libs/signs/symbolRow';
import Grid from '../../common/Grid';
import ScalePressable from '../../common/ScalePressable';
import { renderPanelImage } from '../../panel/panelImage';
import StillImage from '../../panel/StillImage';

const APPEARANCE = { ...DEFAULT_SIGN_STYLE, color: LED_COLORS.yellow };
/** In points. The picture is scaled from this size to that of the tiles. */
const RENDERED_TILE_SIZE = 52;

/** A row of symbol buttons. Each shows its part of one picture, so a sheet of them fills quickly. */
export default function SymbolRow({ characters, columnCount, onSelect }) {
  const uri = useStillImage(characters.join(''), () =>
    renderPanelImage(APPEARANCE, {
      ...composeSymbolRow(characters),
      width: characters.length * RENDERED_TILE_SIZE,
      height: RENDERED_TILE_SIZE
    })
  );
  const getImageStyle = (index) => ({
    position: 'absolute',
    left: `${-100 * index}%`,
    width: `${100 * characters.length}%`,
    height: '100%'
  });

  return (
    <Grid columnCount={columnCount} gap={SPACING.xs}>
      {characters.map((character, index) => (
        <ScalePressable key={character} aria-label={character} onPress={() => onSelect(character)}>
          <View style={styles.tile}>
            <StillImage uri={uri} style={getImageStyle(index)} />
          </View>
        </ScalePressable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.panel
  }
});
