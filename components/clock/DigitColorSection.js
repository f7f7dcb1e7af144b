import { useTranslation } from 'react-i18next';
import useDigitColor from '../../hooks/clock/useDigitColor';
import Card from '../common/Card';
import PaletteSwatches from '../common/PaletteSwatches';
import Section from '../common/Section';

export default function DigitColorSection({ columnCount }) {
  const { t } = useTranslation();
  const [color, setColor] = useDigitColor();
  return (
    <Section label={t('clock.color')}>
      <Card>
        <PaletteSwatches
          label={t('clock.color')}
          color={color}
          columnCount={columnCount}
          onChange={setColor}
        />
      </Card>
    </Section>
  );
}
