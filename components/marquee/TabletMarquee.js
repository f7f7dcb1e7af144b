import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import Screen from '../common/Screen';
import SaveStatus from './editor/SaveStatus';
import SignEditor from './editor/SignEditor';
import SignTitle from './editor/SignTitle';
import SignList from './list/SignList';
import SignListHeader from './list/SignListHeader';

const LIST_WIDTH = 312;

/** The Marquee tab on a tablet: the list beside the editor and its live preview. */
export default function TabletMarquee() {
  const header = (
    <View style={styles.header}>
      <View style={styles.listColumn}>
        <SignListHeader width={LIST_WIDTH} />
      </View>
      <View style={styles.title}>
        <SignTitle />
      </View>
      <SaveStatus />
    </View>
  );

  return (
    <Screen header={header}>
      <View style={styles.columns}>
        <View style={styles.listColumn}>
          <SignList />
        </View>
        <SignEditor />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  listColumn: {
    width: LIST_WIDTH,
    maxWidth: '45%',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: COLORS.border
  }
});
