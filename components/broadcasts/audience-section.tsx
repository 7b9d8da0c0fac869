import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsRow } from '@/components/ui/settings-row';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { LABEL_TONES } from '@/lib/directory/label-tones';

import { ConversationChoices } from './conversation-choices';

const MODES = ['label', 'conversations'] as const;

export type Audience = {
  mode: (typeof MODES)[number];
  labelId: string | null;
  conversationIds: string[];
};

type AudienceSectionProps = {
  audience: Audience;
  counts: ReactNode;
  onChange: (changes: Partial<Audience>) => void;
};

export function AudienceSection({ audience, counts, onChange }: AudienceSectionProps) {
  const { t } = useTranslation();
  const labels = useDirectoryStore((state) => state.labels);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const selectionText = t('broadcasts.form.selectedCount', {
    count: audience.conversationIds.length,
  });

  return (
    <Section title={t('broadcasts.form.sendTo')} footnote={t('broadcasts.form.countedAgain')}>
      <SegmentedControl
        segments={MODES.map((value) => ({ value, label: t(`broadcasts.form.modes.${value}`) }))}
        value={audience.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <RowGroup dividerInset={0}>
        {audience.mode === 'label' ? (
          <OptionRow
            icon="tag-outline"
            tone="teal"
            title={t('broadcasts.form.label')}
            placeholder={t(
              labels.length > 0 ? 'broadcasts.form.chooseLabel' : 'broadcasts.form.noLabels',
            )}
            isDisabled={labels.length === 0}
            options={labels.map(({ id, name, colour }) => ({
              value: id,
              title: name,
              icon: 'tag-outline',
              tone: LABEL_TONES[colour],
            }))}
            value={audience.labelId}
            onChange={(labelId) => onChange({ labelId })}
          />
        ) : (
          <SettingsRow
            icon="forum-outline"
            tone="teal"
            title={t('broadcasts.form.modes.conversations')}
            value={selectionText}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {counts}
      </RowGroup>
      <BottomSheet
        title={t('broadcasts.form.chooseConversations')}
        subtitle={selectionText}
        isVisible={isSheetVisible}
        isScrollable={false}
        onDismiss={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ConversationChoices
          selectedIds={audience.conversationIds}
          onChange={(conversationIds) => onChange({ conversationIds })}
        />
      </BottomSheet>
    </Section>
  );
}
