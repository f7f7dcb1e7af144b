import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import Button from '../common/Button';
import Grid from '../common/Grid';
import Section from '../common/Section';
import ClockFormatTile from './ClockFormatTile';
import ClockReadout from './ClockReadout';
import SegmentLayout from './SegmentLayout';
import SegmentOptions from './SegmentOptions';

export default function ClockSegment() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showButton = (
    <Button
      icon="fullscreen"
      label={t('clock.showClock')}
      onPress={() => navigation.navigate(ROUTES.clockDisplay)}
    />
  );

  return (
    <SegmentLayout readout={<ClockReadout />} buttons={showButton}>
      <SegmentOptions>
        <Section label={t('clock.format.label')}>
          <Grid role="radiogroup" aria-label={t('clock.format.label')} columnCount={2}>
            <ClockFormatTile label={t('clock.format.hours12')} is24Hour={false} />
            <ClockFormatTile label={t('clock.format.hours24')} is24Hour />
          </Grid>
        </Section>
      </SegmentOptions>
    </SegmentLayout>
  );
}
