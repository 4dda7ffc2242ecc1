export const TONE_CLASSES = {
  neutral: 'bg-inset text-secondary',
  accent: 'bg-accent-tint text-link',
  success: 'bg-success-tint text-success',
  info: 'bg-info-tint text-info',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
};
export type Tone = keyof typeof TONE_CLASSES;
