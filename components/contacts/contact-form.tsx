import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/calls/call-button';
import { PrivacySection } from '@/components/privacy/privacy-section';
import { ContactPointCard } from '@/components/team-map/contact-point-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SwitchRow } from '@/components/ui/switch-row';
import type { ConversationResponse } from '@/lib/api/generated';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';

import { ContactLanguageField } from './contact-language-field';
import { ContactSummary } from './contact-summary';
import { OtherConversations } from './other-conversations';
import { useContactForm } from './use-contact-form';

type ContactFormProps = { conversation: ConversationResponse };

export function ContactForm({ conversation }: ContactFormProps) {
  const { t } = useTranslation();
  const isTeamMapEnabled = useIsFeatureEnabled('teamMap');
  const { form, submitForm, isDirty, isSaving, saveError } = useContactForm(conversation.contact);

  return (
    <FormScreen
      title={t('contacts.title')}
      footer={
        <>
          <ErrorBanner title={t('contacts.saveFailed')} error={saveError} />
          <Button
            label={t('common.save')}
            isDisabled={!isDirty}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <ContactSummary contact={conversation.contact} />
      <CallButton
        conversationId={conversation.id}
        numberId={conversation.numberId}
        contact={conversation.contact}
        label={t('calls.call')}
      />
      <Card padding="form">
        <FormTextField
          control={form.control}
          name="name"
          label={t('contacts.name')}
          hint={t('contacts.nameHint')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          control={form.control}
          name="address"
          label={t('contacts.address')}
          placeholder={t('contacts.addressPlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <Controller
          control={form.control}
          name="language"
          render={({ field }) => (
            <ContactLanguageField value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      {isTeamMapEnabled && <ContactPointCard conversation={conversation} />}
      <Card padding="none">
        <Controller
          control={form.control}
          name="isOptedOut"
          render={({ field }) => (
            <SwitchRow
              icon="message-off-outline"
              tone="warning"
              title={t('contacts.optedOut')}
              subtitle={t('contacts.optedOutHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <OtherConversations conversation={conversation} />
      <PrivacySection contact={conversation.contact} />
    </FormScreen>
  );
}
