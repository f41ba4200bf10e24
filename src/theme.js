const sharedColors = {
  headerControl: '#3B4869',
  headerText: '#FFFFFF',
  headerTextSecondary: '#C5CEE6',
  accent: '#FFC83D',
  accentLight: '#FFE08A',
  onAccent: '#17203A',
  liveBackground: '#D92B45',
  liveHalo: 'rgba(217, 43, 69, 0.25)',
  star: '#F2A900',
  white: '#FFFFFF',
  navy: '#222F52',
  navyHalo: 'rgba(34, 47, 82, 0.2)',
  night: '#0D1325',
  transparent: 'transparent',
  backdrop: 'rgba(13, 19, 37, 0.6)',
  // Text, controls and gradient stops that are drawn over a photo.
  onImage: '#FFFFFF',
  imageControl: 'rgba(13, 19, 37, 0.66)',
  scrimClear: 'rgba(13, 19, 37, 0)',
  scrimMedium: 'rgba(13, 19, 37, 0.72)',
  scrimStrong: 'rgba(13, 19, 37, 0.95)',
};

export const lightColors = {
  ...sharedColors,
  header: '#222F52',
  primary: '#222F52',
  onPrimary: '#FFFFFF',
  background: '#F4F6FA',
  backgroundClear: 'rgba(244, 246, 250, 0)',
  surface: '#FFFFFF',
  surfaceVariant: '#EBEFF7',
  border: '#E1E6F0',
  text: '#17203A',
  textSecondary: '#5A6785',
  accentText: '#7A5000',
  accentBackground: '#FFF3D1',
  dangerText: '#B81E36',
  dangerBackground: '#FFE6EA',
  successText: '#11704B',
  successBackground: '#DDF4E8',
  toast: '#17203A',
};

export const darkColors = {
  ...sharedColors,
  header: '#1C2749',
  primary: '#FFC83D',
  onPrimary: '#17203A',
  background: '#0D1325',
  backgroundClear: 'rgba(13, 19, 37, 0)',
  surface: '#18213D',
  surfaceVariant: '#242F52',
  border: '#2B375C',
  text: '#F2F5FC',
  textSecondary: '#A5B1CE',
  accentText: '#FFD670',
  accentBackground: '#3A3115',
  dangerText: '#FF93A3',
  dangerBackground: '#41192A',
  successText: '#62D9A6',
  successBackground: '#143529',
  toast: '#3B4869',
};

/** Background and content color tokens of a badge or notice, by tone. */
export const tones = {
  neutral: {background: 'surfaceVariant', content: 'text'},
  accent: {background: 'accentBackground', content: 'accentText'},
  success: {background: 'successBackground', content: 'successText'},
  danger: {background: 'dangerBackground', content: 'dangerText'},
  live: {background: 'liveBackground', content: 'white'},
  image: {background: 'imageControl', content: 'onImage'},
};

export const avatarColors = [
  '#CDD7FF',
  '#FFD9A8',
  '#BDEBD7',
  '#FFD0DA',
  '#E3D1FF',
  '#C4E8FA',
];

/** Values that each sign-in provider's brand guidelines prescribe. */
export const brandColors = {
  apple: {background: '#000000', border: '#000000', content: '#FFFFFF'},
  appleOnDark: {background: '#FFFFFF', border: '#FFFFFF', content: '#000000'},
  google: {background: '#FFFFFF', border: '#747775', content: '#1F1F1F'},
  facebook: {background: '#0866FF', border: '#0866FF', content: '#FFFFFF'},
  googleMark: {
    red: '#EA4335',
    blue: '#4285F4',
    yellow: '#FBBC05',
    green: '#34A853',
  },
};

const fonts = {
  medium: 'Figtree-Medium',

  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const typography = {
  hero: {fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 46},
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 20},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 14},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  field: 14,
  button: 16,
  card: 20,
  swipeCard: 28,
  sheet: 32,
  pill: 999,
};

export const sizes = {
  button: 52,
  field: 50,
  touchTarget: 44,
  chip: 36,
  tabBar: 64,
};

export const shadows = {
  card: {boxShadow: '0px 2px 12px rgba(23, 32, 58, 0.06)'},
  floating: {boxShadow: '0px 6px 20px rgba(13, 19, 37, 0.16)'},
};
