import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { formatReading, getClockRange } from '../../../libs/scoring/timed/clock';
import { createClockEntry, parseClockEntry } from '../../../libs/scoring/timed/clockEntry';
import { useMatchStore } from '../../../stores/matchStore';
import Button from '../../common/Button';
import Grid from '../../common/Grid';
import Notice from '../../common/Notice';
import Section from '../../common/Section';
import TextField from '../../common/TextField';

const FIELDS = ['minutes', 'seconds'];

/** Asks for a clock reading, and passes it to `onSubmit` in milliseconds. */
export default function ClockForm({ onSubmit }) {
  const { t } = useTranslation();
  const match = useMatchStore((state) => state.match);
  const [entry, setEntry] = useState(() => createClockEntry(match, Date.now()));
  const { readingMs, error } = parseClockEntry(match, entry);
  const { minMs, maxMs } = getClockRange(match);
  const range = { minimum: formatReading(minMs), maximum: formatReading(maxMs) };

  return (
    <>
      <Grid columnCount={FIELDS.length}>
        {FIELDS.map((field) => (
          <Section key={field} label={t(`scoreboard.clock.${field}`)}>
            <TextField
              label={t(`scoreboard.clock.${field}`)}
              value={entry[field]}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(text) => setEntry({ ...entry, [field]: text })}
              inputStyle={styles.input}
            />
          </Section>
        ))}
      </Grid>
      {error && <Notice tone="danger" message={t(`scoreboard.clock.errors.${error}`, range)} />}
      <Button
        label={t('common.save')}
        disabled={Boolean(error)}
        onPress={() => onSubmit(readingMs)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: FONTS.bold, fontSize: 28, textAlign: 'center' }
});
