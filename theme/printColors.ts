/** For white paper. The diary's colors differ in lightness, so that they survive a grayscale printer. */
export const printColors = {
  paper: '#ffffff',
  text: '#151a30',
  textMuted: '#545c78',
  border: '#d5d9e6',
  surface: '#f3f5fb',
  primary: '#2f4fc0',
  warning: '#a23c12',
  warningSurface: '#fff3ec',
  asleep: '#2f4fc0',
  awake: '#f29a70',
  inBed: '#c5cfee',
} as const;
