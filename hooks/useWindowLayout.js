import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, SIZES } from '../constants/theme';

/**
 * `isWide` means that two columns fit: any tablet, or a phone in landscape. `fontScale` is the
 * system text scale as AppText applies it, at most MAX_FONT_SCALE.
 */
export default function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= SIZES.tabletMinWidth;
  const isLandscape = width > height;
  return {
    width,
    height,
    isTablet,
    isLandscape,
    isWide: isTablet || isLandscape,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE)
  };
}
