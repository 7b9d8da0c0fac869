import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section-heading';
import { spacing } from '@/constants/theme';
import type { AgendaSection } from '@/lib/agenda/agenda-sections';
import { formatDayHeading, formatLongDate } from '@/lib/format/dates';

import { CallbackRow, TIME_COLUMN_WIDTH } from './callback-row';

type AgendaSectionListProps = { sections: AgendaSection[]; now: number };

export function AgendaSectionList({ sections, now }: AgendaSectionListProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const callbacks = sections.flatMap((section) => section.callbacks);
  const expandedId = selectedId ?? callbacks.find(({ status }) => status === 'booked')?.id;

  function renderHeading(day: AgendaSection['day']) {
    if (day === 'overdue') return <SectionHeading title={t('agenda.overdue')} color="error" />;
    const title = formatDayHeading(day, now);
    const date = formatLongDate(day, now);
    return <SectionHeading title={title} detail={title === date ? undefined : date} />;
  }

  return sections.map((section) => (
    <View key={section.day} style={styles.section}>
      {renderHeading(section.day)}
      <RowGroup dividerInset={spacing.medium + TIME_COLUMN_WIDTH}>
        {section.callbacks.map((callback) => (
          <CallbackRow
            key={callback.id}
            callback={callback}
            now={now}
            isExpanded={callback.id === expandedId}
            onExpand={() => setSelectedId(callback.id)}
          />
        ))}
      </RowGroup>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
});
