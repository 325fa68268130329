import { AVAIL, DRIVE, REST, WORK } from '../constants/modes';

export const colors = {
  background: '#000000',
  card: '#1A1A1A',
  field: '#111111',
  bar: '#181818',
  raised: '#2B2B2B',
  border: '#333333',
  divider: '#2A2A2A',
  outline: '#6B6B6B',
  stripTrack: '#0B0B0B',
  switchTrack: '#4A4A4A',
  backdrop: 'rgba(0, 0, 0, 0.78)',
  transparent: 'transparent',

  feature: '#04223A',
  featureBorder: '#0A3A5A',
  featureTrack: '#223D53',
  featureText: '#B4C6D8',

  accent: '#FEB914',
  accentTint: 'rgba(254, 185, 20, 0.14)',
  onAccent: '#000000',

  text: '#FFFFFF',
  secondaryText: '#A6A6A6',
  placeholderText: '#858585',
  progress: '#8BA7C0',
  success: '#4CC773',
  successTint: 'rgba(76, 199, 115, 0.16)',

  danger: '#FF5252',
  dangerSurface: '#3A0808',
  dangerBorder: '#7A1414',
  dangerText: '#F3C9C9',
  dangerTint: 'rgba(255, 82, 82, 0.16)',

  notice: '#332211',
  noticeText: '#FFE2A3',
};

export const MODE_COLORS = {
  [DRIVE]: colors.accent,
  [WORK]: '#5AA9FF',
  [AVAIL]: '#B79CFF',
  [REST]: colors.success,
};
