const menuColors = {
  background: '#4C5D6B',
  text: '#FFFFFF',
  activeRow: 'rgba(0, 0, 0, 0.22)',
  divider: 'rgba(255, 255, 255, 0.22)',
  signOut: '#FFC9BF',
};

const sharedColors = {
  menu: menuColors,
  noScore: '#B4A7D6',
  scrim: 'rgba(10, 16, 26, 0.55)',
  /** Text and icons drawn over a photo, a drawing or a map marker. */
  onImage: '#FFFFFF',
  imageLabel: 'rgba(10, 16, 26, 0.72)',
  imageGradient: [
    'rgba(10, 16, 26, 0)',
    'rgba(10, 16, 26, 0.72)',
    'rgba(10, 16, 26, 0.9)',
  ] as const,
};

const lightColors = {
  ...sharedColors,
  page: '#C1E0EC',
  card: '#FFFFFF',
  /** Tracks, placeholders and other areas inside a card. */
  inset: '#EBF2F6',
  heading: '#1A2639',
  text: '#333333',
  textSecondary: '#555555',
  primary: '#0059B8',
  onPrimary: '#FFFFFF',
  danger: '#C4271E',
  onDanger: '#FFFFFF',
  accent: '#E3962B',
  divider: '#DCE5EA',
  border: '#74848F',
  mapGround: '#F1EFE6',
  band: { favourable: '#23863F', fair: '#DB9416', poor: '#828C94' },
  onBand: { favourable: '#FFFFFF', fair: '#1A2639', poor: '#0A101A' },
  tone: {
    neutral: { background: '#E6EBEE', foreground: '#3D4952' },
    info: { background: '#E6F1FC', foreground: '#0A4A8F' },
    success: { background: '#E0F2E4', foreground: '#175F2C' },
    warning: { background: '#FFF1D4', foreground: '#6E4500' },
    danger: { background: '#FDE7E5', foreground: '#A31D15' },
  },
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  page: '#1A1A1A',
  card: '#2D2D2D',
  inset: '#3A3C3F',
  heading: '#FFFFFF',
  text: '#FFFFFF',
  textSecondary: '#CCCCCC',
  primary: '#82BCFF',
  onPrimary: '#0A1B2E',
  danger: '#FF948C',
  onDanger: '#2E0705',
  accent: '#F2AE4E',
  divider: '#454749',
  border: '#8D9398',
  mapGround: '#23282B',
  band: { favourable: '#55C276', fair: '#F0B13F', poor: '#98A2AA' },
  onBand: { favourable: '#0A101A', fair: '#0A101A', poor: '#0A101A' },
  tone: {
    neutral: { background: '#414549', foreground: '#E4E8EB' },
    info: { background: '#1B3550', foreground: '#BBDAFF' },
    success: { background: '#1C3F28', foreground: '#A5E6B7' },
    warning: { background: '#473511', foreground: '#FFD98F' },
    danger: { background: '#521D19', foreground: '#FFC2BD' },
  },
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  cardShadow: '0 2px 8px rgba(26, 38, 57, 0.12)',
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
};

export type Theme = typeof lightTheme;
export type Tone = keyof typeof lightColors.tone;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { button: 10, row: 12, card: 16, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '900' },
  title: { fontSize: 27, lineHeight: 33, fontWeight: '900' },
  section: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '900',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;
