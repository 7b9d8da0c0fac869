import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { SearchableList } from '@/components/ui/searchable-list';
import { spacing } from '@/constants/theme';
import type { TemplateResponse } from '@/lib/api/generated';
import { describeTemplate, formatIdentifier } from '@/lib/templates/template-labels';
import { useTemplates } from '@/lib/templates/template-store';

import { NoTemplatesBanner } from './no-templates-banner';
import { TemplateStatusTag } from './template-status-tag';

const MAX_COUNT_WITHOUT_SEARCH = 6;

export type TemplateChoicesProps = {
  selectTemplates: (templates: TemplateResponse[]) => TemplateResponse[];
  selectedId?: string;
  /** Disables the marketing templates. */
  isOptedOut?: boolean;
  onSelect: (template: TemplateResponse) => void;
  onDismiss: () => void;
};

/** The content of a sheet in which the user chooses a template. */
export function TemplateChoices({
  selectTemplates,
  selectedId,
  isOptedOut,
  onSelect,
  onDismiss,
}: TemplateChoicesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplates();

  function buildChoice(template: TemplateResponse) {
    const isBlocked = isOptedOut && template.category === 'marketing';
    return {
      title: formatIdentifier(template.name),
      subtitle: isBlocked ? t('templates.picker.optedOut') : describeTemplate(template),
      trailing: <TemplateStatusTag status={template.providerStatus} />,
      isDisabled: isBlocked || !template.isSendable,
      isSelected: template.id === selectedId,
      onSelect: () => onSelect(template),
    };
  }

  function openTemplates() {
    onDismiss();
    navigation.navigate('Templates');
  }

  function renderChoices(templates: TemplateResponse[]) {
    if (templates.length > MAX_COUNT_WITHOUT_SEARCH) {
      return (
        <SearchableList
          items={templates.map(buildChoice)}
          renderItem={(choice) => <RadioRow {...choice} />}
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {templates.length === 0 ? (
          <NoTemplatesBanner onManage={openTemplates} />
        ) : (
          <RowGroup dividerInset={0}>
            {templates.map((template) => (
              <RadioRow key={template.id} {...buildChoice(template)} />
            ))}
          </RowGroup>
        )}
      </ScrollView>
    );
  }

  return (
    // A cached list needs no warning here, because the server checks the template when it is sent.
    <QueryView
      query={query.data ? { ...query, error: null } : query}
      errorTitle={t('templates.loadFailed')}
    >
      {(templates) => renderChoices(selectTemplates(templates))}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.large, paddingHorizontal: spacing.large },
});
