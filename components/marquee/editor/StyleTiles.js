import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import useMeasuredSize from '../../../hooks/useMeasuredSize';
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
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const isNarrow =
    size !== null && size.width < MIN_ROW_WIDTHS[fieldName] * Math.min(fontScale, MAX_FONT_SCALE);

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
