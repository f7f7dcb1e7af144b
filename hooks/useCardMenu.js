import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * The state of a card list's menu sheet and of the rename sheet that its `renameItem` opens.
 * `openMenu(record)` is stable. `record` outlives its sheet, which keeps its content while closing.
 */
export default function useCardMenu() {
  const { t } = useTranslation();
  const [record, setRecord] = useState(null);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const onClose = () => setVisibleSheet(null);

  const openMenu = useCallback((cardRecord) => {
    setRecord(cardRecord);
    setVisibleSheet('menu');
  }, []);

  return {
    record,
    openMenu,
    renameItem: {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => setVisibleSheet('rename')
    },
    menuSheetProps: { isVisible: visibleSheet === 'menu', title: record?.name, onClose },
    renameSheetProps: { isVisible: visibleSheet === 'rename', onClose }
  };
}
