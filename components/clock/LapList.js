import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import useKeepAwakeSetting from '../../hooks/useKeepAwakeSetting';
import useWindowLayout from '../../hooks/useWindowLayout';
import { listLapRows, sumLaps } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';
import CurrentLapRow from './CurrentLapRow';
import LapRow from './LapRow';

// The header, which is the lap in progress, is one row high.
function getItemLayout(_rows, index) {
  return { index, length: SIZES.rowHeight, offset: (index + 1) * SIZES.rowHeight };
}

function getRowKey(row) {
  return String(row.number);
}

function renderRow({ item }) {
  return <LapRow {...item} hasDivider />;
}

export default function LapList() {
  const { isTablet } = useWindowLayout();
  const laps = useTimerStore((state) => state.timer.laps);
  const rows = useMemo(() => listLapRows(laps), [laps]);
  useKeepAwakeSetting();

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      getItemLayout={getItemLayout}
      ListHeaderComponent={<CurrentLapRow number={laps.length + 1} startMs={sumLaps(laps)} />}
      maxToRenderPerBatch={5}
      windowSize={5}
      alwaysBounceVertical={false}
      style={[styles.list, !isTablet && styles.phoneList]}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADII.card, backgroundColor: COLORS.surface },
  phoneList: { flexGrow: 0 }
});
