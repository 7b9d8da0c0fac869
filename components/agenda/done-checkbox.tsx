import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes } from '@/constants/theme';
import { setCallbackStatus } from '@/lib/agenda/callback-actions';
import type { CallbackResponse } from '@/lib/api/generated';
import { formatContactName } from '@/lib/directory/display-names';

type DoneCheckboxProps = { callback: CallbackResponse };

export function DoneCheckbox({ callback }: DoneCheckboxProps) {
  const { t } = useTranslation();
  const isDone = callback.status === 'done';
  const toggle = useMutation({
    mutationFn: () => setCallbackStatus(callback.id, isDone ? 'booked' : 'done'),
  });
  const name = formatContactName(callback.conversation.contact);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      accessibilityLabel={t('agenda.markDone', { name })}
      disabled={toggle.isPending}
      onPress={() => toggle.mutate()}
      style={styles.checkbox}
    >
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isDone ? 'success' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
