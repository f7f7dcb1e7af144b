import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import BoardText from '../BoardText';

const CAPTION_SIZE = 14;

export default function CourtsideCaption(textProps) {
  const size = CAPTION_SIZE * useBoardScale();
  return (
    <BoardText
      variant="sectionLabel"
      size={size}
      maxSize={size}
      color={COLORS.secondaryText}
      style={styles.caption}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, textAlign: 'center' }
});
