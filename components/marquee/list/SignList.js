import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { MINUTE_MS } from '../../../constants/time';
import useRevealedRow from '../../../hooks/marquee/useRevealedRow';
import useSignListActions from '../../../hooks/marquee/useSignListActions';
import useFastScrollHandler from '../../../hooks/panel/useFastScrollHandler';
import useCardMenu from '../../../hooks/useCardMenu';
import useCurrentTime from '../../../hooks/useCurrentTime';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import { useSignStore } from '../../../stores/signStore';
import MenuSheet from '../../common/MenuSheet';
import Notice from '../../common/Notice';
import RenameSignSheet from '../RenameSignSheet';
import FreeSignUsage from './FreeSignUsage';
import NewSignButton, { NEW_SIGN_BUTTON_SIZE } from './NewSignButton';
import SignListItem, { ITEM_GAP, ITEM_HEIGHT } from './SignListItem';

/** Midnight falls on a quarter of an hour in every time zone. */
const DATE_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const SCROLL_EVENT_INTERVAL_MS = 16;

function getItemLayout(_signs, index) {
  return { index, length: ITEM_HEIGHT, offset: index * ITEM_HEIGHT };
}

export default function SignList() {
  const { t } = useTranslation();
  const { height, isTablet, isLandscape } = useWindowLayout();
  const signs = useSignStore((state) => state.signs);
  const selectedSignId = useSignDraftStore((state) => (isTablet ? state.signId : null));
  const nowMs = useCurrentTime({ intervalMs: DATE_REFRESH_INTERVAL_MS });
  const actions = useSignListActions();
  const setRevealedRow = useRevealedRow();
  const handleScroll = useFastScrollHandler();
  const listRef = useRef(null);
  const {
    record: menuSign,
    openMenu,
    renameItem,
    menuSheetProps,
    renameSheetProps
  } = useCardMenu();

  const handleOpenMenu = useCallback(
    (sign) => {
      setRevealedRow(null);
      openMenu(sign);
    },
    [openMenu, setRevealedRow]
  );

  // An added or edited sign moves to the top of the list.
  const newestSignId = signs[0]?.id;
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newestSignId]);

  const columnCount = isLandscape && !isTablet ? 2 : 1;

  return (
    <View style={styles.container}>
      <FlatList
        key={columnCount}
        ref={listRef}
        data={signs}
        numColumns={columnCount}
        getItemLayout={getItemLayout}
        initialNumToRender={Math.ceil(height / ITEM_HEIGHT)}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScrollBeginDrag={() => setRevealedRow(null)}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Notice message={t('marquee.list.awaitingMessage')} style={styles.notice} />
        }
        ListFooterComponent={FreeSignUsage}
        renderItem={({ item }) => (
          <SignListItem
            sign={item}
            nowMs={nowMs}
            isSelected={item.id === selectedSignId}
            columnCount={columnCount}
            actions={actions}
            onOpenMenu={handleOpenMenu}
            onReveal={setRevealedRow}
          />
        )}
      />
      <NewSignButton />
      {menuSign && (
        <>
          <MenuSheet
            items={[renameItem, ...actions.createMenuItems(menuSign)]}
            {...menuSheetProps}
          />
          <RenameSignSheet sign={menuSign} {...renameSheetProps} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { marginHorizontal: ITEM_GAP / 2 },
  content: {
    paddingHorizontal: SPACING.lg - ITEM_GAP / 2,
    paddingBottom: NEW_SIGN_BUTTON_SIZE + SPACING.xl
  }
});
