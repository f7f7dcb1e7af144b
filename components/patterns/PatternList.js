import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import usePatternDeletion from '../../hooks/patterns/usePatternDeletion';
import usePatternInsertion from '../../hooks/patterns/usePatternInsertion';
import useCardMenu from '../../hooks/useCardMenu';
import useWindowLayout from '../../hooks/useWindowLayout';
import MenuSheet from '../common/MenuSheet';
import PatternCard from './PatternCard';
import RenamePatternSheet from './RenamePatternSheet';

const MIN_COLUMN_WIDTH = 340;
const CELL_PADDING = SPACING.md / 2;

export default function PatternList({ patterns, onEdit }) {
  const { t } = useTranslation();
  const { width } = useWindowLayout();
  const insertPattern = usePatternInsertion();
  const confirmDeletion = usePatternDeletion();
  const {
    record: menuPattern,
    openMenu,
    renameItem,
    menuSheetProps,
    renameSheetProps
  } = useCardMenu();
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));

  const menuItems = [
    { label: t('patterns.library.edit'), icon: 'draw', onPress: () => onEdit(menuPattern.id) },
    renameItem,
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(menuPattern)
    }
  ];

  return (
    <>
      <FlatList
        key={columnCount}
        data={patterns}
        numColumns={columnCount}
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PatternCard
              pattern={item}
              onEdit={() => onEdit(item.id)}
              onInsert={() => insertPattern(item)}
              onOpenMenu={() => openMenu(item)}
            />
          </View>
        )}
      />
      {menuPattern && (
        <>
          <MenuSheet items={menuItems} {...menuSheetProps} />
          <RenamePatternSheet pattern={menuPattern} {...renameSheetProps} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom: CELL_PADDING },
  cell: { padding: CELL_PADDING }
});
