import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { ROUTES } from '../../constants/routes';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Grid from '../common/Grid';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import ScrollBody from '../common/ScrollBody';
import Section from '../common/Section';
import PageRow from './PageRow';
import PlanSection from './PlanSection';
import SettingSwitch from './SettingSwitch';

/** `pageProps` are PageRow's `selectedRoute` and `onOpenPage`. */
export default function SettingsList({ columnCount = 1, ...pageProps }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  return (
    <ScrollBody>
      <Grid columnCount={columnCount} gap={SPACING.lg}>
        <View style={styles.column}>
          {/* The key discards a restore's outcome on blur, since a purchase can make it stale. */}
          <PlanSection key={isFocused} pageProps={pageProps} />
          <Section label={t('settings.display')}>
            <RowGroup>
              <SettingSwitch name="keepAwake" icon="white-balance-sunny" />
              <SettingSwitch name="shakeSwitch" icon="vibrate" />
              <SettingSwitch name="clock24h" icon="clock-outline" />
            </RowGroup>
          </Section>
        </View>
        <View style={styles.column}>
          <Section label={t('settings.privacySection')}>
            <RowGroup>
              <SettingSwitch name="analyticsOn" icon="chart-box-outline" />
              <PageRow
                route={ROUTES.privacy}
                icon="shield-lock-outline"
                label={t('settings.privacy.title')}
                {...pageProps}
              />
            </RowGroup>
          </Section>
          <Section label={t('settings.about')}>
            <RowGroup>
              <PageRow
                route={ROUTES.terms}
                icon="file-document-outline"
                label={t('settings.terms.title')}
                {...pageProps}
              />
              <PageRow
                route={ROUTES.licenses}
                icon="format-font"
                label={t('settings.licenses.title')}
                {...pageProps}
              />
              <Row icon="information-outline" label={t('settings.version')}>
                <AppText color={COLORS.secondaryText}>{appConfig.expo.version}</AppText>
              </Row>
            </RowGroup>
          </Section>
        </View>
      </Grid>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg }
});
