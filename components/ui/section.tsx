import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { SectionHeading } from './section-heading';

type SectionProps = { title: string; detail?: string; footnote?: string; children: ReactNode };

export function Section({ title, detail, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} detail={detail} />
      {children}
      {footnote ? (
        <AppText variant="labelMedium" color="onSurfaceSubtle" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  footnote: { paddingHorizontal: spacing.xsmall },
});
