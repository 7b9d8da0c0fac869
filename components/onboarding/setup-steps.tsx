import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NumberStatusTag } from '@/components/numbers/number-row';
import type { RowContentProps } from '@/components/ui/settings-row';
import {
  getOpeningHoursOptions,
  getOpeningHoursQueryKey,
  listCompanyDetailsOptions,
  listInvitationsOptions,
  listKnowledgeSourcesOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsAssistantMissing } from '@/lib/assistant/availability';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';
import { formatWeekday } from '@/lib/hours/clock-times';
import { useInvalidateOnEvents } from '@/lib/realtime/query-invalidation';

export type SetupStep = RowContentProps & {
  /** Undefined until the step's data has loaded. */
  isDone: boolean | undefined;
  onPress: () => void;
};

function useNumberStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const numbers = useDirectoryStore((state) => state.numbers);
  const number = numbers.find(({ status }) => status === 'active') ?? numbers[0];
  return {
    icon: 'phone-plus-outline',
    title: t('onboarding.number.title'),
    subtitle: number ? formatPhoneNumber(number.e164) : t('onboarding.number.hint'),
    trailing: number && <NumberStatusTag status={number.status} />,
    isDone: number?.status === 'active',
    onPress: () => navigation.navigate(number ? 'Numbers' : 'LinkNumber'),
  };
}

function useHoursStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const intervals = useQuery(getOpeningHoursOptions()).data?.items;
  useInvalidateOnEvents(['hours.updated'], getOpeningHoursQueryKey());
  const dayNames = new Set(intervals?.map(({ weekday }) => formatWeekday(weekday, 'short')));
  return {
    icon: 'clock-outline',
    title: t('onboarding.hours.title'),
    subtitle: [...dayNames].join(', ') || t('onboarding.hours.hint'),
    isDone: intervals && intervals.length > 0,
    onPress: () => navigation.navigate('OpeningHours'),
  };
}

function useCompanyStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companies = useQuery(listCompanyDetailsOptions()).data?.items;
  return {
    icon: 'office-building-outline',
    title: t('onboarding.company.title'),
    subtitle: companies?.[0]?.legalName ?? t('onboarding.company.hint'),
    isDone: companies && companies.length > 0,
    onPress: () => navigation.navigate('CompanyEditor', { company: companies?.[0] }),
  };
}

function useKnowledgeStep(): SetupStep | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAssistantMissing = useIsAssistantMissing();
  const sources = useQuery(listKnowledgeSourcesOptions()).data?.items;
  if (isAssistantMissing) return undefined;
  return {
    icon: 'creation',
    title: t('onboarding.knowledge.title'),
    subtitle: t('onboarding.knowledge.hint'),
    isDone: sources && sources.length > 0,
    onPress: () => navigation.navigate('Knowledge'),
  };
}

function useTeamStep(): SetupStep {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasColleagues = useDirectoryStore((state) => state.users.length > 1);
  const invitations = useQuery(listInvitationsOptions()).data?.items;
  const isDone = invitations && (hasColleagues || invitations.length > 0);
  return {
    icon: 'account-plus-outline',
    title: t('onboarding.team.title'),
    subtitle: t('onboarding.team.hint'),
    isDone,
    onPress: () => navigation.navigate(isDone ? 'Team' : 'Invite'),
  };
}

export function useSetupSteps(): SetupStep[] {
  return [
    useNumberStep(),
    useHoursStep(),
    useCompanyStep(),
    useKnowledgeStep(),
    useTeamStep(),
  ].filter((step) => step !== undefined);
}
