import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { usePatternStore } from '../../stores/patternStore';
import PillButton from '../common/PillButton';

/** Opens the pattern library, and calls `onInsert(token)` when the user returns with a choice. */
export default function DrawButton({ onInsert, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingToken = usePatternStore((state) => state.pendingToken);
  const setPendingToken = usePatternStore((state) => state.setPendingToken);

  const insertPendingToken = useEffectEvent(() => {
    setPendingToken(null);
    onInsert(pendingToken);
  });

  useEffect(() => {
    if (isFocused && pendingToken) insertPendingToken();
  }, [isFocused, pendingToken]);

  function openLibrary() {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.patterns);
  }

  return <PillButton icon="draw" label={t('patterns.draw')} onPress={openLibrary} style={style} />;
}
