import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_NAME_LENGTH } from '@/lib/validation/fields';

import { useSourceForm, type SourceFormOptions } from './use-source-form';

const MAX_CONTENT_LENGTH = 50_000;

export function KnowledgeEditorScreen({ route }: StaticScreenProps<SourceFormOptions>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { control, submitForm, isSaving } = useSourceForm(route.params);

  return (
    <FormScreen
      title={t(`knowledge.kinds.${kind}`)}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <Card padding="form">
        {kind === 'website' ? (
          <FormTextField
            control={control}
            name="url"
            icon="web"
            label={t('knowledge.editor.url')}
            hint={t('knowledge.editor.urlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitForm}
          />
        ) : (
          <>
            <FormTextField
              control={control}
              name="title"
              label={t('knowledge.editor.title')}
              maxLength={MAX_NAME_LENGTH}
            />
            <FormTextField
              control={control}
              name="content"
              label={t('knowledge.editor.content')}
              hint={t('knowledge.editor.contentHint')}
              maxLength={MAX_CONTENT_LENGTH}
              multiline
              numberOfLines={10}
            />
          </>
        )}
      </Card>
    </FormScreen>
  );
}
