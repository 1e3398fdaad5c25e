export const colors = {
  ground: '#000000',
  card: '#111111',
  raised: '#1A1A1A',
  border: '#2E2E2E',
  outline: '#6B6B6B',
  scrim: 'rgba(0, 0, 0, 0.72)',
  accent: '#FFCC00',
  accentWash: '#211A00',
  onAccent: '#000000',
  text: '#FFFFFF',
  muted: '#A0AAB5',
  good: '#2ED573',
  warning: '#FFA733',
  bad: '#FF6B61',
  info: '#64B5F6',
  silver: '#D0D5DB',
  bronze: '#DB9A5B',
};

/** For certificates, which are printed. */
export const paper = {
  ground: '#FFFFFF',
  ink: '#141414',
  muted: '#555555',
  gold: '#C9A227',
  darkGold: '#806300',
};

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36 },
  title: { fontFamily: fonts.bold, fontSize: 24 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.medium, fontSize: 14 },
  small: { fontFamily: fonts.regular, fontSize: 14 },
  caption: { fontFamily: fonts.medium, fontSize: 12 },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, card: 14, dialog: 24, round: 999 };

export const size = { target: 48, control: 56, column: 720, wideColumn: 1200 };

export const navigationTheme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  fonts: {
    regular: { fontFamily: fonts.regular },
    medium: { fontFamily: fonts.medium },
    bold: { fontFamily: fonts.semiBold },
    heavy: { fontFamily: fonts.bold },
  },
};
