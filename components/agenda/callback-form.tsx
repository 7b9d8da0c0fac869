import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateTimeFields } from '@/components/ui/date-time-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import type { CallbackResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatContactName } from '@/lib/directory/display-names';
import { useCachedConversation } from '@/lib/inbox/inbox-store';

import { useCallbackForm } from './use-callback-form';

const MAX_NOTE_LENGTH = 500;

type CallbackFormProps = { conversationId: string; callback: CallbackResponse | undefined };

export function CallbackForm({ conversationId, callback }: CallbackFormProps) {
  const { t } = useTranslation();
  const conversation = useCachedConversation(conversationId) ?? callback?.conversation;
  const users = useDirectoryStore((state) => state.users);
  const { control, submitForm, isSaving, cancellation } = useCallbackForm(conversationId, callback);
  const dueAt = useController({ control, name: 'dueAt' });
  const assigneeId = useController({ control, name: 'assigneeId' }).field;
  const assigneeOptions = [
    { value: '', title: t('agenda.editor.anyone') },
    ...users.filter((user) => user.isActive).map((user) => ({ value: user.id, title: user.name })),
  ];

  return (
    <FormScreen
      title={t('agenda.editor.title')}
      subtitle={conversation && formatContactName(conversation.contact)}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <Card padding="form">
        <DateTimeFields
          dateLabel={t('agenda.editor.date')}
          timeLabel={t('agenda.editor.time')}
          value={dueAt.field.value}
          error={dueAt.fieldState.error?.message}
          onChange={dueAt.field.onChange}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('agenda.editor.note')}
          placeholder={t('agenda.editor.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
      <RowGroup>
        <OptionRow
          icon="account-outline"
          title={t('agenda.editor.assignee')}
          options={assigneeOptions}
          value={assigneeId.value}
          onChange={assigneeId.onChange}
        />
      </RowGroup>
      {callback && (
        <Button
          variant="text"
          color="error"
          label={t('agenda.editor.cancel')}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(callback.id)}
        />
      )}
    </FormScreen>
  );
}
