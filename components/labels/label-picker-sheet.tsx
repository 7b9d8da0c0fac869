import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { showErrorToast } from '@/lib/api/error-messages';
import type { ConversationResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { LABEL_TONES } from '@/lib/directory/label-tones';
import { updateConversationLabel } from '@/lib/inbox/conversation-actions';

type LabelPickerSheetProps = {
  conversation: ConversationResponse;
  isVisible: boolean;
  onDismiss: () => void;
};

export function LabelPickerSheet({ conversation, ...sheetProps }: LabelPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useDirectoryStore((state) => state.labels);

  function openLabelList() {
    sheetProps.onDismiss();
    navigation.navigate('Labels');
  }

  function openLabelEditor() {
    sheetProps.onDismiss();
    navigation.navigate('LabelEditor', { conversationId: conversation.id });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('labels.title')}
      actions={
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('labels.manage')}
          onPress={openLabelList}
        />
      }
      footer={
        <Button variant="tonal" icon="plus" label={t('labels.create')} onPress={openLabelEditor} />
      }
    >
      {labels.length === 0 ? (
        <AppText color="onSurfaceVariant">{t('labels.empty.message')}</AppText>
      ) : (
        <RowGroup>
          {labels.map(({ id, name, colour }) => (
            <CheckboxRow
              key={id}
              icon="tag"
              tone={LABEL_TONES[colour]}
              title={name}
              isChecked={conversation.labelIds.includes(id)}
              onChange={(isApplied) =>
                updateConversationLabel(conversation.id, id, isApplied).catch(showErrorToast)
              }
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
