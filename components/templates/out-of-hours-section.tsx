import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import type { NumberResponse, NumberSettingsRequest } from '@/lib/api/generated';
import { selectNumberTemplates } from '@/lib/templates/template-selection';
import { useTemplates } from '@/lib/templates/template-store';

import { TemplateChoiceSheet } from './template-choice-sheet';
import { TemplateRow } from './template-row';

type OutOfHoursSectionProps = {
  number: NumberResponse;
  control: Control<NumberSettingsRequest>;
};

export function OutOfHoursSection({ number, control }: OutOfHoursSectionProps) {
  const { value: templateId, onChange } = useController({
    control,
    name: 'outOfHoursTemplateId',
  }).field;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const template = useTemplates().data?.find(({ id }) => id === templateId);

  return (
    <Section title={t('templates.outOfHours.title')}>
      <RowGroup dividerInset={0}>
        <SwitchRow
          icon="weather-night"
          tone="teal"
          title={t('templates.outOfHours.toggle')}
          subtitle={t('templates.outOfHours.frequency')}
          isOn={templateId !== null}
          onChange={(isOn) => (isOn ? setIsSheetVisible(true) : onChange(null))}
        />
        {template && (
          <TemplateRow
            template={template}
            subtitle={template.isSendable ? template.body : undefined}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowGroup>
      <TemplateChoiceSheet
        title={t('templates.outOfHours.title')}
        subtitle={t('templates.outOfHours.eligible')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        selectTemplates={(templates) =>
          selectNumberTemplates(templates, number).filter(({ requiresInput }) => !requiresInput)
        }
        selectedId={template?.id}
        onSelect={({ id }) => onChange(id)}
      />
    </Section>
  );
}
