import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { AiMode, NumberSettingsRequest } from '@/lib/api/generated';
import { useIsAssistantMissing } from '@/lib/assistant/availability';

const AI_MODES: AiMode[] = ['never', 'outsideHours', 'always'];

type AiModeSectionProps = { control: Control<NumberSettingsRequest> };

export function AiModeSection({ control }: AiModeSectionProps) {
  const { t } = useTranslation();
  const isAssistantMissing = useIsAssistantMissing();
  const { value, onChange } = useController({ control, name: 'aiMode' }).field;

  return (
    <Section title={t('numbers.ai.title')} footnote={t('numbers.ai.footnote')}>
      {isAssistantMissing && (
        <Banner tone="warning" icon="creation" title={t('assistant.notConfigured')} />
      )}
      <RowGroup dividerInset={46}>
        {AI_MODES.map((mode) => (
          <RadioRow
            key={mode}
            title={t(`numbers.ai.${mode}.title`)}
            subtitle={t(`numbers.ai.${mode}.hint`)}
            isSelected={mode === value}
            onSelect={() => onChange(mode)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
