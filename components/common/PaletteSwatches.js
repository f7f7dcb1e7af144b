import { useTranslation } from 'react-i18next';
import { LED_COLORS } from '../../constants/theme';
import ColorSwatch from './ColorSwatch';
import Grid from './Grid';

/** The eight LED colours as a radio group; `children` are further cells after them. */
export default function PaletteSwatches({ label, color, columnCount = 4, onChange, children }) {
  const { t } = useTranslation();
  return (
    <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
      {Object.entries(LED_COLORS).map(([colorName, swatchColor]) => (
        <ColorSwatch
          key={colorName}
          label={t(`common.colors.${colorName}`)}
          color={swatchColor}
          isSelected={swatchColor === color}
          onSelect={() => onChange(swatchColor)}
        />
      ))}
      {children}
    </Grid>
  );
}
