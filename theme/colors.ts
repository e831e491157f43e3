import type { Phase } from '@/types/epoch';

export const colors = {
  background: '#0b0f19',
  backgroundClear: '#0b0f1900',
  backgroundGlowTop: '#232a6a',
  backgroundGlowBottom: '#0e2c3a',
  card: '#9db4ff17',
  /** For a card that lies over an illustration. */
  cardOnImage: '#1b2140e6',
  sheet: '#222845',
  control: '#ffffff14',
  controlOnImage: '#0b0f1999',
  border: '#ffffff1a',
  borderStrong: '#ffffff66',
  track: '#ffffff24',
  scrim: '#04060cb3',
  transparent: '#00000000',

  primary: '#456eea',
  primaryGlow: '#456eea59',
  primarySurface: '#456eea33',
  primaryBright: '#7fa2ff',
  primaryText: '#b4c5ff',
  accent: '#ffb59b',
  accentSurface: '#ffb59b1f',
  success: '#6fe0d2',
  successSurface: '#6fe0d224',
  error: '#ff6b6b',
  errorSurface: '#ff6b6b14',

  text: '#ffffff',
  textSecondary: '#b9c0d6',
  textMuted: '#a6aec8',
  textOnLight: '#151a45',

  dimBackground: '#000000',
  dimText: '#b98f7c',
  dimBorder: '#b98f7c59',
} as const;

export type ColorName = keyof typeof colors;

export const phaseColors: Record<Phase, string> = {
  awake: '#ffb59b',
  rem: '#6fe0d2',
  light: '#7fa2ff',
  deep: '#8d6bf2',
};
