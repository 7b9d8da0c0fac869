import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SharingIndicator } from '@/components/location-sharing/sharing-indicator';
import { TeamMapButton } from '@/components/team-map/team-map-button';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { InboxFilter } from '@/lib/inbox/folders';

import { LabelFilter } from './label-filter';
import { NumberFilter } from './number-filter';

type InboxHeaderProps = { filter: InboxFilter };

export function InboxHeader({ filter }: InboxHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();

  return (
    <>
      <TabHeader
        title={t('inbox.title')}
        accessory={<NumberFilter numberId={filter.numberId} />}
        actions={
          <>
            <TeamMapButton />
            <IconButton
              icon="message-plus-outline"
              color="accent"
              accessibilityLabel={t('contacts.newConversation.title')}
              onPress={() => navigation.navigate('NewConversation')}
            />
          </>
        }
      />
      <SharingIndicator />
      <View style={styles.searchRow}>
        <Touchable
          onPress={() => navigation.navigate('Search')}
          style={[styles.searchButton, { backgroundColor, borderColor }]}
        >
          <Icon name="magnify" color="onSurfaceSubtle" />
          <AppText
            variant="titleMedium"
            weight="regular"
            color="onSurfaceSubtle"
            numberOfLines={1}
            style={styles.searchLabel}
          >
            {t('search.placeholder')}
          </AppText>
        </Touchable>
        <LabelFilter labelId={filter.labelId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingBottom: spacing.xsmall,
    paddingHorizontal: spacing.large,
  },
  searchButton: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
  },
  searchLabel: { flex: 1 },
});
