import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/divider';
import { EmptyView } from '@/components/ui/empty-view';
import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { useSessionUser } from '@/hooks/use-session-user';
import type { ConversationResponse } from '@/lib/api/generated';
import { sortByDistance, type LocatedColleague } from '@/lib/location/positions';

import { ColleagueRow } from './colleague-row';
import { PanelHeader, type PanelHeaderProps } from './panel-header';
import { SavePointButton } from './save-point-button';

type ColleaguePanelProps = Omit<PanelHeaderProps, 'hasOwnPosition'> & {
  colleagues: LocatedColleague[];
  /** The conversation from which the map was opened. */
  conversation: ConversationResponse | undefined;
};

/** Lists `colleagues` by their distance from the fault, or without one from the user. */
export function ColleaguePanel({ colleagues, conversation, ...headerProps }: ColleaguePanelProps) {
  const { t } = useTranslation();
  const { fault, isBelowMap } = headerProps;
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xsmall;
  const sessionUserId = useSessionUser().id;
  const ownPoint = colleagues.find(({ user }) => user.id === sessionUserId)?.point;
  const origin = fault?.point ?? ownPoint;
  const rows = origin ? sortByDistance(colleagues, origin) : colleagues;

  return (
    <View
      style={[
        isBelowMap ? [styles.belowMap, { backgroundColor, borderColor }] : styles.fullHeight,
        { paddingBottom },
      ]}
    >
      <PanelHeader {...headerProps} hasOwnPosition={ownPoint !== undefined} />
      <ScrollView contentContainerStyle={styles.list}>
        {rows.length === 0 && (
          <EmptyView
            icon="map-marker-off-outline"
            title={t('teamMap.empty.title')}
            message={t('teamMap.empty.message')}
          />
        )}
        {rows.map((colleague, index) => (
          <Fragment key={colleague.user.id}>
            {index > 0 && <Divider inset={64} />}
            <ColleagueRow
              colleague={colleague}
              conversation={conversation}
              isNearest={fault !== undefined && index === 0}
              isOrigin={colleague.point === origin}
            />
          </Fragment>
        ))}
      </ScrollView>
      {conversation && fault && !fault.isApproximate && (
        <SavePointButton contact={conversation.contact} fault={fault} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the map from moving when the content changes.
  belowMap: { borderTopWidth: 1, height: '38%' },
  fullHeight: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.xsmall },
});
