import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { COLORS } from '../../constants/theme';
import PanelFrame from '../common/PanelFrame';
import Row from '../common/Row';
import ScalePressable from '../common/ScalePressable';
import ScoreTable from './ScoreTable';

/** A pressable score table above the sport and a `caption`; `children` sit after the caption. */
export default function MatchCard({ match, caption, onPress, children }) {
  const { t } = useTranslation();
  return (
    <ScalePressable onPress={onPress}>
      <PanelFrame>
        <ScoreTable match={match} />
        <View style={styles.footer}>
          <Row
            icon={SPORTS[match.sport].icon}
            label={t(`scoreboard.sports.${match.sport}`)}
            description={caption}
          >
            {children}
          </Row>
        </View>
      </PanelFrame>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: COLORS.surface }
});
