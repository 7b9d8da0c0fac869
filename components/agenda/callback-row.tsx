import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useColleagueName } from '@/hooks/use-colleague-name';
import { isOverdue } from '@/lib/agenda/agenda-sections';
import type { CallbackResponse } from '@/lib/api/generated';
import { useColleague } from '@/lib/directory/directory-store';
import { formatContactName } from '@/lib/directory/display-names';
import { formatTime } from '@/lib/format/dates';

import { CallbackActions } from './callback-actions';
import { CallbackTags } from './callback-tags';
import { DoneCheckbox } from './done-checkbox';

export const TIME_COLUMN_WIDTH = 56;

type CallbackRowProps = {
  callback: CallbackResponse;
  now: number;
  isExpanded: boolean;
  onExpand: () => void;
};

export function CallbackRow({ callback, now, isExpanded, onExpand }: CallbackRowProps) {
  const { t } = useTranslation();
  const assignee = useColleague(callback.assigneeId);
  const completerName = useColleagueName(callback.completedById);
  const isDone = callback.status === 'done';
  const details = completerName ? t('agenda.doneBy', { name: completerName }) : callback.note;

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-expanded={isExpanded}
          onPress={onExpand}
          style={styles.summary}
        >
          <AppText
            variant="titleMedium"
            isTabular
            color={isOverdue(callback, now) ? 'error' : 'onSurface'}
            style={styles.time}
          >
            {formatTime(callback.dueAt)}
          </AppText>
          <View style={styles.texts}>
            <AppText
              variant="titleMedium"
              color={isDone ? 'onSurfaceSubtle' : 'onSurface'}
              numberOfLines={1}
              style={isDone && styles.done}
            >
              {formatContactName(callback.conversation.contact)}
            </AppText>
            {details ? (
              <AppText
                variant="bodySmall"
                color="onSurfaceSubtle"
                numberOfLines={isExpanded ? 0 : 1}
              >
                {details}
              </AppText>
            ) : null}
            {!isDone && <CallbackTags callback={callback} now={now} />}
          </View>
          {assignee && (
            <View accessibilityLabel={assignee.name} style={styles.assignee}>
              <Avatar personId={assignee.id} name={assignee.name} size={22} />
            </View>
          )}
        </Touchable>
        <DoneCheckbox callback={callback} />
      </View>
      {isExpanded && <CallbackActions callback={callback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: spacing.medium,
    paddingVertical: spacing.medium,
  },
  time: { minWidth: TIME_COLUMN_WIDTH, paddingRight: spacing.small },
  texts: { flex: 1, gap: spacing.xxsmall },
  done: { textDecorationLine: 'line-through' },
  assignee: { alignSelf: 'center', paddingLeft: spacing.small },
});
