import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';

import { TemplateChoices, type TemplateChoicesProps } from './template-choices';

type TemplateChoiceSheetProps = SheetProps & TemplateChoicesProps;

/** A sheet that closes once a template is chosen. */
export function TemplateChoiceSheet({
  selectTemplates,
  selectedId,
  onSelect,
  ...sheetProps
}: TemplateChoiceSheetProps) {
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <TemplateChoices
        selectTemplates={selectTemplates}
        selectedId={selectedId}
        onDismiss={sheetProps.onDismiss}
        onSelect={(template) => {
          sheetProps.onDismiss();
          if (template.id !== selectedId) onSelect(template);
        }}
      />
    </BottomSheet>
  );
}
