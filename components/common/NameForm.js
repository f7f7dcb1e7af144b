import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findNameError, normalizeName } from '../../libs/text/names';
import Button from './Button';
import TextField from './TextField';

/** `validateName(name)` is an optional further check that returns an error message or null. */
export default function NameForm({ initialName, maxLength, validateName, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const name = normalizeName(text);
  const nameError = findNameError(name, maxLength);
  const error = nameError ? t(`common.name.${nameError}`, { maxLength }) : validateName?.(name);

  function submitName() {
    if (!error) onSubmit(name);
  }

  return (
    <>
      <TextField
        label={t('common.name.label')}
        placeholder={t('common.name.label')}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} disabled={Boolean(error)} onPress={submitName} />
    </>
  );
}
