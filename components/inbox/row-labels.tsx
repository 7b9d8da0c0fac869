import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { LABEL_TONES } from '@/lib/directory/label-tones';

const MAX_VISIBLE_LABEL_COUNT = 2;

type RowLabelsProps = { labelIds: string[] };

export function RowLabels({ labelIds }: RowLabelsProps) {
  const allLabels = useDirectoryStore((state) => state.labels);
  const labels = allLabels.filter((label) => labelIds.includes(label.id));
  const hiddenCount = labels.length - MAX_VISIBLE_LABEL_COUNT;

  return (
    <View style={styles.container}>
      {labels.slice(0, MAX_VISIBLE_LABEL_COUNT).map((label) => (
        <Tag key={label.id} label={label.name} tone={LABEL_TONES[label.colour]} />
      ))}
      {hiddenCount > 0 && (
        <View>
          <Tag label={`+${hiddenCount}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', gap: spacing.xsmall },
});
