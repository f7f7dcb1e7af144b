import { useTranslation } from 'react-i18next';
import paragraphsByFileName from '../../assets/licenses/paragraphs.json';
import { COLORS } from '../../constants/theme';
import AppText from '../common/AppText';
import RowGroup from '../common/RowGroup';
import ScrollBody from '../common/ScrollBody';
import LicenseRow from './LicenseRow';

const BUNDLED_FONTS = [
  { fontName: 'Inter', usage: 'text', fileName: 'inter.txt' },
  { fontName: 'DSEG', usage: 'digits', fileName: 'dseg.txt' },
  { fontName: 'Material Design Icons', usage: 'icons', fileName: 'material-design-icons.txt' },
  { fontName: 'Fusion Pixel', usage: 'signs', fileName: 'fusion-pixel.txt' },
  { fontName: 'Galmuri', usage: 'signs', fileName: 'galmuri.txt' },
  { fontName: 'X11 Fixed', usage: 'signs', fileName: 'x11-fixed.txt' }
];

export default function LicenseList() {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <AppText color={COLORS.secondaryText}>{t('settings.licenses.summary')}</AppText>
      <RowGroup>
        {BUNDLED_FONTS.map(({ fontName, usage, fileName }) => (
          <LicenseRow
            key={fileName}
            fontName={fontName}
            usage={t(`settings.licenses.usage.${usage}`)}
            paragraphs={paragraphsByFileName[fileName]}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
