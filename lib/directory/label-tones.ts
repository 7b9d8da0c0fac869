import type { Tone } from '@/constants/theme';
import type { LabelColour } from '@/lib/api/generated';

export const LABEL_TONES: Record<LabelColour, Tone> = {
  blue: 'primary',
  green: 'success',
  orange: 'warning',
  red: 'error',
  teal: 'teal',
  grey: 'neutral',
};
