import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { InlineLink } from '@/components/ui/inline-link';
import { spacing } from '@/constants/theme';
import type { SourceReference } from '@/lib/api/generated';

import { SourceSheet } from './source-sheet';

type SourceLinksProps = { sources: SourceReference[] | null };

export function SourceLinks({ sources }: SourceLinksProps) {
  const { t } = useTranslation();
  const [openSource, setOpenSource] = useState<SourceReference>();
  if (!sources?.length) return null;

  return (
    <View style={styles.row}>
      <Icon name="file-document-outline" size={13} color="onSurfaceVariant" />
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {t('assistant.source')}
      </AppText>
      {sources.map((source) =>
        source.id ? (
          <InlineLink key={source.id} label={source.title} onPress={() => setOpenSource(source)} />
        ) : (
          <AppText key={source.title} variant="labelMedium" color="onSurfaceVariant">
            {source.title}
          </AppText>
        ),
      )}
      {openSource?.id && (
        <SourceSheet
          sourceId={openSource.id}
          title={openSource.title}
          onDismiss={() => setOpenSource(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: spacing.xsmall, flexDirection: 'row', flexWrap: 'wrap' },
});
