import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import Card from '../../common/Card';
import DrawButton from '../../patterns/DrawButton';
import CharacterCounter from './CharacterCounter';
import MessageField from './MessageField';
import SymbolsButton from './SymbolsButton';

export default function MessageCard() {
  const insertText = useSignDraftStore((state) => state.insertText);
  return (
    <Card style={styles.card}>
      <MessageField />
      <View style={styles.toolbar}>
        <SymbolsButton onInsert={insertText} style={styles.pill} />
        <DrawButton onInsert={insertText} style={styles.pill} />
        <CharacterCounter />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  pill: { paddingHorizontal: SPACING.md }
});
