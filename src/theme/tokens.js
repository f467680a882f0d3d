export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { input: 10, button: 12, card: 16, sheet: 24, header: 32, pill: 999 };
export const BUTTON_HEIGHT = 52;
export const INPUT_HEIGHT = 48;
export const TOUCH_TARGET_SIZE = 44;

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.semibold, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 35 },
  amount: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  row: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
};
