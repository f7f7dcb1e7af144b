import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EMOJI_GLYPHS } from '../../../constants/emojiGlyphs';
import { SPACING } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useWindowLayout from '../../../hooks/useWindowLayout';
import Grid from '../../common/Grid';
import PillButton from '../../common/PillButton';
import Sheet from '../../common/Sheet';
import SymbolTile from './SymbolTile';

/** Opens a sheet of the emoji that have a dot glyph, and passes the chosen one to `onInsert`. */
export default function SymbolsButton({ onInsert, style }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isWide } = useWindowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('marquee.editor.symbols');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function insertSymbol(character) {
    haptics.playSelection();
    setIsSheetVisible(false);
    onInsert(character);
  }

  return (
    <>
      <PillButton icon="emoticon-outline" label={label} onPress={openSheet} style={style} />
      <Sheet isVisible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <Grid columnCount={isWide ? 8 : 6} gap={SPACING.xs}>
          {EMOJI_GLYPHS.map(({ character }) => (
            <SymbolTile
              key={character}
              character={character}
              onPress={() => insertSymbol(character)}
            />
          ))}
        </Grid>
      </Sheet>
    </>
  );
}
