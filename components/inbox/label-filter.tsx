import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { tones } from '@/constants/theme';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { LABEL_TONES } from '@/lib/directory/label-tones';
import { updateInboxQuery } from '@/lib/inbox/selection-store';

import { FilterChip } from './filter-chip';

type LabelFilterProps = { labelId?: string };

export function LabelFilter({ labelId }: LabelFilterProps) {
  const { t } = useTranslation();
  const labels = useDirectoryStore((state) => state.labels);
  if (labels.length === 0) return null;

  return (
    <FilterChip
      title={t('inbox.filters.byLabel')}
      clearTitle={t('inbox.filters.allLabels')}
      placeholder={t('inbox.filters.labels')}
      icon="tag-outline"
      hasFieldShape
      options={labels.map(({ id, name, colour }) => ({
        value: id,
        title: name,
        trailing: <Icon name="tag" color={tones[LABEL_TONES[colour]].foreground} />,
      }))}
      selectedId={labelId}
      onSelect={(id) => updateInboxQuery({ labelId: id })}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 140 },
});
