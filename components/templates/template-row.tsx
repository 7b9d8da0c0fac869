import { SettingsRow } from '@/components/ui/settings-row';
import type { TemplateResponse } from '@/lib/api/generated';
import { describeTemplate, formatIdentifier } from '@/lib/templates/template-labels';

import { TemplateStatusTag } from './template-status-tag';

type TemplateRowProps = { template: TemplateResponse; subtitle?: string; onPress: () => void };

export function TemplateRow({
  template,
  subtitle = describeTemplate(template),
  onPress,
}: TemplateRowProps) {
  return (
    <SettingsRow
      title={formatIdentifier(template.name)}
      subtitle={subtitle}
      trailing={<TemplateStatusTag status={template.providerStatus} />}
      onPress={onPress}
    />
  );
}
