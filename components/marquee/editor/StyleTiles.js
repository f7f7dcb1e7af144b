import { useTranslation } from 'react-i18next';
import Grid from '../../common/Grid';
import OptionTile from '../../common/OptionTile';
import Section from '../../common/Section';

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
  return (
    <Section label={label}>
      <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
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
