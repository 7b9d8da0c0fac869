import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelPickerSheet } from '@/components/labels/label-picker-sheet';
import { Chip } from '@/components/ui/chip';
import { tones } from '@/constants/theme';
import type { ConversationResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { LABEL_TONES } from '@/lib/directory/label-tones';

type LabelsChipProps = { conversation: ConversationResponse };

export function LabelsChip({ conversation }: LabelsChipProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const labels = useDirectoryStore((state) => state.labels).filter(({ id }) =>
    conversation.labelIds.includes(id),
  );
  const [firstLabel] = labels;
  const suffix = labels.length > 1 ? ` +${labels.length - 1}` : '';

  return (
    <>
      <Chip
        label={firstLabel ? firstLabel.name + suffix : t('labels.chip')}
        accessibilityLabel={[t('labels.title'), ...labels.map(({ name }) => name)].join(', ')}
        icon={firstLabel ? 'tag' : 'tag-outline'}
        iconColor={firstLabel && tones[LABEL_TONES[firstLabel.colour]].foreground}
        onPress={() => setIsSheetVisible(true)}
        isCompact
      />
      <LabelPickerSheet
        conversation={conversation}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
