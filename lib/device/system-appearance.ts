import type { AppearancePreference } from '@/lib/theme/appearance-store';

export interface SystemAppearance {
  /** Apply `preference` to the views that the system draws, such as the keyboard and pickers. */
  applyPreference(preference: AppearancePreference): void;
}
