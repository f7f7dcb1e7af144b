import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { isSameGrid } from '../../libs/patterns/grid';
import { useStorageStatusStore } from '../../stores/storageStatusStore';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';
import RenamePatternSheet from './RenamePatternSheet';

/** `pattern` is the saved form of `grid`, or undefined before the first save. */
export default function EditorHeader({ pattern, grid }) {
  const { t } = useTranslation();
  const hasFailedWrite = useStorageStatusStore((state) => state.hasFailedWrite);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!pattern) return <ScreenHeader title={t('patterns.new')} />;

  const isSaved = isSameGrid(pattern, grid) && !hasFailedWrite;
  return (
    <ScreenHeader title={pattern.name}>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.status}>
        {t(isSaved ? 'patterns.editor.saved' : 'patterns.editor.unsaved')}
      </AppText>
      <IconButton
        icon="pencil-outline"
        label={t('patterns.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <RenamePatternSheet
        pattern={pattern}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.xs }
});
