import { useRef } from 'react';
import { Platform } from 'react-native';
import { COLORS } from '../../constants/theme';
import Row from './Row';
import RowGroup from './RowGroup';
import ScalePressable from './ScalePressable';
import Sheet from './Sheet';

/** A sheet of `items`: `[{ label, icon, isDestructive, onPress }]`. It closes on a choice. */
export default function MenuSheet({ isVisible, title, items, onClose }) {
  const chosenItem = useRef(null);

  function runChosenItem() {
    chosenItem.current?.onPress();
    chosenItem.current = null;
  }

  function chooseItem(item) {
    // The items can still be tapped while the sheet fades out.
    if (!isVisible) return;
    chosenItem.current = item;
    onClose();
    // iOS cannot present a sheet while this one is closing, so there the item runs on dismissal.
    if (Platform.OS !== 'ios') runChosenItem();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={runChosenItem}>
      <RowGroup>
        {items.map((item) => (
          <ScalePressable key={item.label} onPress={() => chooseItem(item)}>
            <Row
              icon={item.icon}
              label={item.label}
              color={item.isDestructive ? COLORS.danger : COLORS.text}
            />
          </ScalePressable>
        ))}
      </RowGroup>
    </Sheet>
  );
}
