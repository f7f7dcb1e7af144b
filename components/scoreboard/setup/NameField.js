import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TEAM_NAME_LENGTH } from '../../../constants/sports';
import TextField from '../../common/TextField';

/** Bounds a paste. It is far above the name limit, so that a long name gets its message. */
const MAX_INPUT_LENGTH = 400;

/** A team's or player's name. `error` is a result of findTeamNameError or findPlayerNameError. */
export default function NameField({ error, ...fieldProps }) {
  const { t } = useTranslation();
  const errorKey =
    error === 'duplicate' ? 'scoreboard.setup.duplicateName' : `common.name.${error}`;
  return (
    <TextField
      error={error && t(errorKey, { maxLength: MAX_TEAM_NAME_LENGTH })}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_INPUT_LENGTH}
      returnKeyType="done"
      selectTextOnFocus
      style={styles.field}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 }
});
