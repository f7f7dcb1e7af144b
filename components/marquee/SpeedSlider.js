import { useTranslation } from 'react-i18next';
import { MAX_SPEED, MIN_SPEED } from '../../constants/sign';
import ValueSlider from '../common/ValueSlider';

export default function SpeedSlider(sliderProps) {
  const { t } = useTranslation();
  return (
    <ValueSlider
      label={t('marquee.speed')}
      minimum={MIN_SPEED}
      maximum={MAX_SPEED}
      {...sliderProps}
    />
  );
}
