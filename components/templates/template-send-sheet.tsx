import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import type { ConversationResponse, TemplateResponse } from '@/lib/api/generated';
import { useBusinessNumber } from '@/lib/directory/directory-store';
import { confirmDiscard } from '@/lib/feedback/dialogs';
import type { TemplateSubmission } from '@/lib/templates/send-template';
import { selectDocumentTemplates, selectNumberTemplates } from '@/lib/templates/template-selection';

import { TemplateChoices } from './template-choices';
import { TemplateSendForm } from './template-send-form';

type TemplateSendSheetProps = {
  conversation: ConversationResponse;
  /** Set to send that quote's PDF: only templates with a document header are offered. */
  quoteNumber?: string;
  isVisible: boolean;
  onDismiss: () => void;
  onSubmit: (submission: TemplateSubmission) => Promise<void>;
};

type SheetContentProps = TemplateSendSheetProps & {
  onDirtyChange: (isDirty: boolean) => void;
  discardInput: (onDiscard: () => void) => void;
};

function SheetContent({
  conversation,
  quoteNumber,
  onDismiss,
  onSubmit,
  onDirtyChange,
  discardInput,
}: SheetContentProps) {
  const { contact, numberId } = conversation;
  const number = useBusinessNumber(numberId);
  const [template, setTemplate] = useState<TemplateResponse>();
  const selectTemplates = quoteNumber ? selectDocumentTemplates : selectNumberTemplates;

  if (!template) {
    return (
      <TemplateChoices
        selectTemplates={(templates) => selectTemplates(templates, number, contact.language)}
        isOptedOut={contact.isOptedOut}
        onSelect={setTemplate}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <TemplateSendForm
      template={template}
      contact={contact}
      quoteNumber={quoteNumber}
      onChangeTemplate={() => discardInput(() => setTemplate(undefined))}
      onDirtyChange={onDirtyChange}
      onSubmit={(submission) => onSubmit(submission).then(onDismiss)}
    />
  );
}

/** Lets the user choose a template, and then fill it in. */
export function TemplateSendSheet(props: TemplateSendSheetProps) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);

  async function discardInput(onDiscard: () => void) {
    if (!isDirty || (await confirmDiscard())) onDiscard();
  }

  return (
    <BottomSheet
      title={t('templates.picker.title')}
      subtitle={props.quoteNumber && t('quotes.preview.inTemplate')}
      isVisible={props.isVisible}
      isScrollable={false}
      onDismiss={() => discardInput(props.onDismiss)}
    >
      <SheetContent {...props} onDirtyChange={setIsDirty} discardInput={discardInput} />
    </BottomSheet>
  );
}
