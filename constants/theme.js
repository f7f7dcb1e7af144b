export const COLORS = {
  background: '#0E0F13',
  surface: '#1A1C22',
  raised: '#262932',
  selected: '#3A3F4C',
  border: '#30343F',
  panel: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#F4F5F7',
  secondaryText: '#A2A8B5',
  accent: '#FF6A5C',
  textOnAccent: '#1B0705',
  pro: '#FFB020',
  success: '#34E065',
  warning: '#FFB020',
  danger: '#FF8A80',
  white: '#FFFFFF'
};

/** The eight LED colours, in the order of the swatches and of the shake gesture. */
export const LED_COLORS = {
  red: '#FF3B30',
  orange: '#FF9500',
  yellow: '#FFE03B',
  green: '#34E065',
  cyan: '#2EE6FF',
  blue: '#3B7BFF',
  pink: '#FF4FD8',
  white: '#FFFFFF'
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { tile: 12, button: 14, card: 16, sheet: 24, round: 999 };

export const SIZES = {
  touchTarget: 44,
  buttonHeight: 52,
  rowHeight: 52,
  sheetMaxWidth: 520,
  contentMaxWidth: 840,
  tabletMinWidth: 600
};

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  digits: 'DSEG7Classic-Bold'
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  header: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase'
  }
};

/** Upper bound on the system text scale, so that fixed-height controls do not clip. */
export const MAX_FONT_SCALE = 1.4;
