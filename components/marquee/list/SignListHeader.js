import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routes';
import useWindowLayout from '../../../hooks/useWindowLayout';
import IconButton from '../../common/IconButton';
import PillButton from '../../common/PillButton';
import TabHeader from '../../common/TabHeader';

/** In points at a font scale of 1. A narrower header has no room for the button's label. */
const MIN_LABELED_WIDTH = 280;

/** `width` is the header's, and defaults to the window's. */
export default function SignListHeader({ width }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth, fontScale } = useWindowLayout();
  const isNarrow = (width ?? windowWidth) < MIN_LABELED_WIDTH * fontScale;
  const buttonProps = {
    icon: 'view-grid-outline',
    label: t('marquee.templates.title'),
    onPress: () => navigation.navigate(ROUTES.templates)
  };

  return (
    <TabHeader title={t('marquee.title')}>
      {isNarrow ? <IconButton isFilled {...buttonProps} /> : <PillButton {...buttonProps} />}
    </TabHeader>
  );
}
