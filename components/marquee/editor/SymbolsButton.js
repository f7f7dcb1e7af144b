import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EMOJI_GLYPHS } from '../../../constants/emojiGlyphs';
import { SPACING } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useWindowLayout from '../../../hooks/useWindowLayout';
import PillButton from '../../common/PillButton';
import Sheet from '../../common/Sheet';
import SymbolRow from './SymbolRow';

function splitSymbolRows(columnCount) {
  const characters = EMOJI_GLYPHS.map(({ character }) => character);
  return Array.from({ length: Math.ceil(characters.length / columnCount) }, (_, rowIndex) =>
    characters.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

/** Opens a sheet of the emoji that have a dot glyph, and passes the chosen one to `onInsert`. */
export default function SymbolsButton({ onInsert, style }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const columnCount = useWindowLayout().isWide ? 8 : 6;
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
        <View style={styles.rows}>
          {splitSymbolRows(columnCount).map((characters) => (
            <SymbolRow
              key={characters.join('')}
              characters={characters}
              columnCount={columnCount}
              onSelect={insertSymbol}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs }
});
