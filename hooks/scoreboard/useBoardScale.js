import useWindowLayout from '../useWindowLayout';

const TABLET_SCALE = 1.5;

/** Returns the factor for the fixed text sizes and heights of a scoreboard in this window. */
export default function useBoardScale() {
  return useWindowLayout().isTablet ? TABLET_SCALE : 1;
}
