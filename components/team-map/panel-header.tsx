import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';

import type { Fault } from './fault';

export type PanelHeaderProps = {
  fault: Fault | undefined;
  hasOwnPosition: boolean;
  isBelowMap: boolean;
  onSearch: () => void;
  onClearFault: () => void;
};

export function PanelHeader(props: PanelHeaderProps) {
  const { fault, hasOwnPosition, isBelowMap, onSearch, onClearFault } = props;
  const { t } = useTranslation();
  const subtitle = fault
    ? t('teamMap.straightLine', { origin: fault.address || t('teamMap.selectedPoint') })
    : t(isBelowMap ? 'teamMap.tapHint' : 'teamMap.searchHint');

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="titleLarge">
            {t(!fault && hasOwnPosition ? 'teamMap.nearestToUser' : 'teamMap.nearestToFault')}
          </AppText>
          {fault?.isApproximate && <Tag label={t('teamMap.approximate')} tone="warning" />}
        </View>
        <AppText variant="labelMedium" color="onSurfaceSubtle" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {fault ? (
        <IconButton
          icon="close"
          accessibilityLabel={t('teamMap.clearFault')}
          onPress={onClearFault}
        />
      ) : (
        <Chip label={t('contacts.address')} icon="magnify" variant="tonal" onPress={onSearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    paddingBottom: spacing.xsmall,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
  },
  titles: { flex: 1, gap: spacing.xxsmall },
  titleLine: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
