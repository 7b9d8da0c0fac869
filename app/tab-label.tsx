import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

type TabLabelProps = { titleKey: ParseKeys; isFocused: boolean };

export function TabLabel({ titleKey, isFocused }: TabLabelProps) {
  const { t } = useTranslation();

  return (
    <AppText
      variant="labelSmall"
      weight={isFocused ? 'semibold' : 'medium'}
      color={isFocused ? 'accent' : 'onSurfaceSubtle'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      numberOfLines={1}
    >
      {t(titleKey)}
    </AppText>
  );
}
