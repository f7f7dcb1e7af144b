import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useEffectFrame from '../../hooks/effects/useEffectFrame';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import EffectCanvas from './EffectCanvas';

/** Plays `preset` over the whole of its parent. */
export default function EffectPlayer({ preset, isPaused, onMicrophoneError }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const isPlaying = useIsScreenActive() && !isPaused;
  const frame = useEffectFrame(preset, { isPlaying, onMicrophoneError });
  const name = t(`effects.names.${preset.effect}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isPaused ? 'effects.pausedLabel' : 'effects.playingLabel', { name })}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      {size && (
        <EffectCanvas
          effect={preset.effect}
          color={preset.color}
          frame={frame}
          isPaused={isPaused}
          {...size}
        />
      )}
    </View>
  );
}
