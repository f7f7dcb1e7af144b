import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseColor } from '../../libs/color/colors';
import TextField from './TextField';

/** Edits `color` as text, and calls `onChange` whenever the text is a valid colour. */
export default function ColorCodeField({ color, onChange, style }) {
  const { t } = useTranslation();
  // The typed text shows only while `color` is still the one that it was typed for.
  const [draft, setDraft] = useState({ text: color, color });
  const text = draft.color === color ? draft.text : color;

  function changeText(newText) {
    const parsedColor = parseColor(newText);
    setDraft({ text: newText, color: parsedColor ?? color });
    if (parsedColor) onChange(parsedColor);
  }

  return (
    <TextField
      label={t('common.colorPicker.code')}
      value={text}
      error={parseColor(text) ? null : t('common.colorPicker.invalidCode')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
      style={style}
    />
  );
}
