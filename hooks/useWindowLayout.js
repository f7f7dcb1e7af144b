import { useWindowDimensions } from 'react-native';
import { SIZES } from '../constants/theme';

/** `isWide` means that two columns fit: any tablet, or a phone in landscape. */
export default function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= SIZES.tabletMinWidth;
  const isLandscape = width > height;
  return { width, height, isTablet, isLandscape, isWide: isTablet || isLandscape };
}
