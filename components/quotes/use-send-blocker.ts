import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { QuoteDocumentResponse } from '@/lib/api/generated';
import { listCompanyDetailsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { selectDocumentTemplates } from '@/lib/templates/template-selection';
import { useTemplates } from '@/lib/templates/template-store';

type SendBlocker = { title: string; message: string; action?: ButtonProps };

/** Return why `document` cannot be sent and, for an admin, a link to the setting that solves it. */
export function useSendBlocker(
  document: QuoteDocumentResponse,
  numberId: string,
  isWindowOpen: boolean,
): SendBlocker | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const number = useBusinessNumber(numberId);
  const templates = useTemplates().data;
  const companies = useQuery({
    ...listCompanyDetailsOptions(),
    enabled: isAdmin && !document.hasCompanyDetails,
  }).data?.items;

  function openCompanyDetails() {
    if (companies?.length) navigation.navigate('NumberSettings', { numberId });
    else navigation.navigate('CompanyEditor', {});
  }

  if (!document.hasCompanyDetails) {
    return {
      title: t('quotes.preview.noCompany'),
      message: t(isAdmin ? 'quotes.preview.addCompany' : 'quotes.preview.askAdmin'),
      action: isAdmin ? { label: t('common.add'), onPress: openCompanyDetails } : undefined,
    };
  }
  if (isWindowOpen || !templates) return undefined;
  if (selectDocumentTemplates(templates, number).some((template) => template.isSendable))
    return undefined;
  return {
    title: t('quotes.preview.windowClosed'),
    message: t('quotes.preview.noTemplate'),
    action: isAdmin
      ? { label: t('templates.title'), onPress: () => navigation.navigate('Templates') }
      : undefined,
  };
}
