import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/theme';
import useSignCreation from '../../../hooks/marquee/useSignCreation';
import useWindowLayout from '../../../hooks/useWindowLayout';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import Grid from '../../common/Grid';
import PanelFrame from '../../common/PanelFrame';
import SignImage from '../../panel/SignImage';

export default function EmptySignList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscape } = useWindowLayout();
  const { startNewSign } = useSignCreation();
  const sign = { lines: [t('marquee.sampleText')], colorMode: 'gradient', gradient: 'sunset' };

  return (
    <EmptyState
      title={t('marquee.list.emptyTitle')}
      message={t('marquee.list.emptyMessage')}
      illustration={
        <PanelFrame aria-hidden>
          <SignImage sign={sign} style={styles.sample} />
        </PanelFrame>
      }
    >
      <Grid columnCount={isLandscape ? 2 : 1} gap={SPACING.md}>
        <Button icon="plus" label={t('marquee.newSign')} onPress={startNewSign} />
        <Button
          variant="secondary"
          label={t('marquee.list.browseTemplates')}
          onPress={() => navigation.navigate(ROUTES.templates)}
        />
      </Grid>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  sample: { height: 106 }
});
