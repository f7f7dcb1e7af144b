import { useTranslation } from 'react-i18next';
import useMeasuredSize from '../../../hooks/useMeasuredSize';
import useWindowLayout from '../../../hooks/useWindowLayout';
import Grid from '../../common/Grid';
import OptionTile from '../../common/OptionTile';
import Section from '../../common/Section';

/** In points at a font scale of 1. A narrower row holds half the tiles, so that labels fit. */
const MIN_ROW_WIDTHS = { dotStyle: 270, gradient: 310, direction: 220, blink: 310 };

/** A section of tiles for the style field `fieldName`, which also names its strings. */
export default function StyleTiles({
  fieldName,
  values,
  selectedValue,
  columnCount = values.length,
  renderPicture,
  onChange
}) {
  const { t } = useTranslation();
  const label = t(`marquee.style.${fieldName}.label`);
  const { fontScale } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const isNarrow = size !== null && size.width < MIN_ROW_WIDTHS[fieldName] * fontScale;

  return (
    <Section label={label}>
      <Grid
        role="radiogroup"
        aria-label={label}
        columnCount={isNarrow ? Math.ceil(columnCount / 2) : columnCount}
        onLayout={handleLayout}
      >
        {values.map((value) => (
          <OptionTile
            key={value}
            label={t(`marquee.style.${fieldName}.${value}`)}
            isSelected={value === selectedValue}
            onSelect={() => onChange(value)}
          >
            {renderPicture(value)}
          </OptionTile>
        ))}
      </Grid>
    </Section>
  );
}
