import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { previewAssistantDecisionMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { INFERENCE_TIMEOUT_MS } from '@/lib/assistant/availability';

import { PreviewExchange } from './preview-exchange';

const MAX_QUESTION_LENGTH = 1000;

export function QuestionPreview() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState('');
  const preview = useMutation({
    ...previewAssistantDecisionMutation({ timeout: INFERENCE_TIMEOUT_MS }),
    meta: { isErrorHandled: true },
    onSuccess: () => setQuestion(''),
  });
  const canAsk = question.trim() !== '';

  function askQuestion() {
    if (canAsk) preview.mutate({ body: { question } });
  }

  return (
    <Section title={t('assistant.preview.title')} detail={t('assistant.preview.detail')}>
      <Card style={styles.card}>
        {preview.isSuccess && (
          <PreviewExchange question={preview.variables.body.question} decision={preview.data} />
        )}
        <ErrorBanner title={t('assistant.preview.failed')} error={preview.error} />
        <View style={styles.form}>
          <TextField
            isLabelHidden
            label={t('assistant.preview.placeholder')}
            placeholder={t('assistant.preview.placeholder')}
            value={question}
            maxLength={MAX_QUESTION_LENGTH}
            readOnly={preview.isPending}
            enterKeyHint="send"
            onChangeText={setQuestion}
            onSubmitEditing={askQuestion}
            style={styles.field}
          />
          <IconButton
            icon="arrow-up"
            fill="primary"
            accessibilityLabel={t('assistant.preview.ask')}
            isDisabled={!canAsk}
            isLoading={preview.isPending}
            onPress={askQuestion}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.regular },
  form: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  field: { flex: 1 },
});
