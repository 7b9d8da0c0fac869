import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemplateInput } from '@/components/templates/use-template-input';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createBroadcast, type AudienceRequest, type TemplateResponse } from '@/lib/api/generated';
import { confirmAction } from '@/lib/feedback/dialogs';
import { uploadFile } from '@/lib/files/uploads';
import type { TemplateInput } from '@/lib/templates/template-input';

import type { Audience } from './audience-section';
import { storeBroadcast, useAudienceCounts } from './broadcast-queries';

function buildAudienceRequest(
  templateId: string,
  { mode, labelId, conversationIds }: Audience,
): AudienceRequest | undefined {
  if (mode === 'label') return labelId ? { templateId, labelId } : undefined;
  return conversationIds.length > 0 ? { templateId, conversationIds } : undefined;
}

async function submitBroadcast({
  variables,
  file,
  scheduledAt,
  ...fields
}: TemplateInput & AudienceRequest & { id: string }) {
  const values = variables.map(
    ({ key, text, isContactName }) =>
      [key, isContactName ? { source: 'contactName' as const, fallback: text } : text] as const,
  );
  const body = {
    ...fields,
    variables: Object.fromEntries(values),
    attachmentId: file && (await uploadFile(file)).id,
    scheduledAt: scheduledAt?.toISOString(),
  };
  return (await createBroadcast({ body })).data;
}

export function useBroadcastForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(randomUUID);
  const [template, setTemplate] = useState<TemplateResponse>();
  const [audience, setAudience] = useState<Audience>({
    mode: 'label',
    labelId: null,
    conversationIds: [],
  });
  const input = useTemplateInput(template);
  const audienceRequest = template && buildAudienceRequest(template.id, audience);
  const counts = useAudienceCounts(audienceRequest);
  const { leaveScreen } = useDiscardGuard(
    template !== undefined || audience.conversationIds.length > 0,
  );
  const creation = useMutation({
    mutationFn: submitBroadcast,
    onSuccess(broadcast) {
      storeBroadcast(broadcast);
      leaveScreen(() =>
        navigation.dispatch(StackActions.replace('Broadcast', { broadcastId: id })),
      );
    },
  });

  function selectTemplate(selection: TemplateResponse) {
    const variables = selection.variables.map((key) => ({
      key,
      text: '',
      isContactName: key === selection.contactNameVariable,
    }));
    input.form.reset({ variables, file: null, scheduledAt: input.form.getValues('scheduledAt') });
    setTemplate(selection);
  }

  function confirmImmediateSend() {
    return confirmAction({
      icon: 'bullhorn-outline',
      title: t('broadcasts.form.confirmTitle'),
      message: t('broadcasts.form.confirmMessage'),
      confirmLabel: t('broadcasts.form.confirm'),
    });
  }

  const submitForm = input.form.handleSubmit(async (values) => {
    if (audienceRequest && (values.scheduledAt || (await confirmImmediateSend()))) {
      creation.mutate({ ...values, ...audienceRequest, id });
    }
  });

  return {
    template,
    input,
    audience,
    counts: audienceRequest && counts,
    selectTemplate,
    changeAudience: (changes: Partial<Audience>) =>
      setAudience((current) => ({ ...current, ...changes })),
    submitForm,
    isSubmitting: creation.isPending,
  };
}
