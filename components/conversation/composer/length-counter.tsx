import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';

const VISIBLE_FROM_RATIO = 0.9;

type LengthCounterProps = { length: number; maxLength: number };

/** Appears near `maxLength`. The field has no hard limit, which would truncate pasted text. */
export function LengthCounter({ length, maxLength }: LengthCounterProps) {
  const { t } = useTranslation();
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  const isTooLong = length > maxLength;

  return (
    <AppText
      variant="labelMedium"
      color={isTooLong ? 'error' : 'onSurfaceSubtle'}
      isTabular
      style={styles.counter}
    >
      {t(`conversation.composer.${isTooLong ? 'tooLong' : 'counter'}`, { length, maxLength })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
});
