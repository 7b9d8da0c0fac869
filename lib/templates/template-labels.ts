import type { TemplateResponse } from '@/lib/api/generated';
import { formatLanguageName } from '@/lib/format/languages';
import { i18n } from '@/lib/i18n';

import { isPositional } from './variables';

/** "visit_proposal" becomes "Visit proposal". */
export function formatIdentifier(identifier: string): string {
  const text = identifier.replace(/_+/g, ' ').trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Visit proposal" becomes "visit_proposal", the only form of name that Meta accepts. */
export function convertToIdentifier(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(/\p{M}/gu, '');
  return (unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('_');
}

export function formatVariableLabel(key: string, template?: TemplateResponse): string {
  if (key === template?.contactNameVariable) return i18n.t('templates.variables.contactName');
  if (isPositional(key)) return i18n.t('templates.variables.body', { position: key });
  const [component, index] = key.split('.');
  if (index === undefined) return formatIdentifier(key);
  if (component === 'header') return i18n.t('templates.variables.header');
  return i18n.t('templates.variables.button', { label: template?.buttons[Number(index)]?.text });
}

/** "Polish · 3 variables", or the reason why the template cannot be sent. */
export function describeTemplate(template: TemplateResponse): string {
  const details = template.isSendable
    ? i18n.t('templates.variableCount', { count: template.variables.length })
    : formatUnavailableReason(template);
  return `${formatLanguageName(template.language)} · ${details}`;
}

export function formatUnavailableReason({
  providerStatus,
  rejectionReason,
}: TemplateResponse): string {
  if (!rejectionReason) return i18n.t(`templates.unavailableReasons.${providerStatus}`);
  const defaultValue = formatIdentifier(rejectionReason.toLowerCase());
  return i18n.t(`templates.rejectionReasons.${rejectionReason}`, { defaultValue });
}
