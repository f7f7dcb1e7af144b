import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OptionBar from '../common/OptionBar';
import Section from '../common/Section';

/** The choice among `values` for the option `name` of `form`. */
export default function OptionSection({ form, name, values, formatValue = String, detail, style }) {
  const { t } = useTranslation();
  const label = t(`export.options.${name}`);
  const choices = values.map((value) => ({
    value,
    label: formatValue(value),
    isLocked: form.isLocked(name, value)
  }));

  return (
    <View style={style}>
      <Section label={label} detail={detail}>
        <OptionBar
          label={label}
          options={choices}
          value={form.options[name]}
          onChange={(value) => form.setOption(name, value)}
        />
      </Section>
    </View>
  );
}
