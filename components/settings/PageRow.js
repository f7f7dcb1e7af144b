import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import Icon from '../common/Icon';
import LinkRow from '../common/LinkRow';
import RadioPressable from '../common/RadioPressable';
import Row from '../common/Row';

/**
 * A row that opens the page at `route`. `selectedRoute` is the page in the tablet's detail pane;
 * it is undefined on a phone, where the row is a plain link.
 */
export default function PageRow({ route, selectedRoute, onOpenPage, children, ...rowProps }) {
  const openPage = () => onOpenPage(route);
  if (selectedRoute === undefined) {
    return (
      <LinkRow onPress={openPage} {...rowProps}>
        {children}
      </LinkRow>
    );
  }

  const isSelected = route === selectedRoute;
  return (
    <RadioPressable
      isSelected={isSelected}
      onSelect={openPage}
      style={isSelected && styles.selectedRow}
    >
      <Row {...rowProps}>
        {children}
        <Icon name="chevron-right" color={isSelected ? COLORS.accent : COLORS.secondaryText} />
      </Row>
    </RadioPressable>
  );
}

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: COLORS.border }
});
