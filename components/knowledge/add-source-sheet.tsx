import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/lib/api/error-messages';
import type { LocalFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { isSupportedDocument } from '@/lib/knowledge/source-actions';

import { KIND_STYLES } from './source-styles';

type AddSourceSheetProps = {
  isVisible: boolean;
  onDismiss: () => void;
  onPickDocument: (file: LocalFile) => void;
};

export function AddSourceSheet({ onPickDocument, ...sheetProps }: AddSourceSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function pickDocument() {
    const [file] = await getServices().filePicker.pickDocument();
    if (!file) return;
    if (isSupportedDocument(file)) onPickDocument(file);
    else showToast(t('knowledge.documentLimits'), { type: 'error' });
  }

  const actions = (['website', 'document', 'note'] as const).map((kind) => ({
    ...KIND_STYLES[kind],
    title: t(`knowledge.kinds.${kind}`),
    onPress: () =>
      kind === 'document'
        ? pickDocument().catch(showErrorToast)
        : navigation.navigate('KnowledgeEditor', { kind }),
  }));

  return <ActionSheet {...sheetProps} title={t('knowledge.add')} actions={actions} />;
}
