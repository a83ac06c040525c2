import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApplications } from '../../api/applications';
import { useInvites } from '../../api/invites';
import { useSavedJobs } from '../../api/savedJobs';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CardListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { SeekerTabParams } from '../../navigation/types';
import { spacing } from '../../theme';
import { SeekerJobCard } from '../jobs/SeekerJobCard';
import { ApplicationCard } from './ApplicationCard';
import { InviteCard } from './InviteCard';

const SECTIONS = ['applied', 'invites', 'saved'] as const;
type Section = (typeof SECTIONS)[number];

const sectionIcons = {
  applied: 'file-document',
  invites: 'email',
  saved: 'heart',
} as const;

export function ApplicationsScreen({
  route,
  navigation,
}: BottomTabScreenProps<SeekerTabParams, 'Applications'>) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'applied';
  const queries = {
    applied: useApplications(),
    invites: useInvites(),
    saved: useSavedJobs(),
  };

  const options = SECTIONS.map(value => {
    const name = t(`applications:${value}.tab`);
    const totalCount = queries[value].data?.pages[0].total_count;
    return { value, label: totalCount ? `${name} · ${totalCount}` : name };
  });

  return (
    <Screen
      header={<TabHeader title={t('applications:title')} />}
      query={queries[section]}
    >
      <SegmentedControl
        options={options}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
        style={styles.sections}
      />
      {section === 'applied' && (
        <PagedList
          query={queries.applied}
          getKey={item => item.id}
          renderItem={item => <ApplicationCard application={item} />}
          skeleton={<CardListSkeleton lineCount={1} />}
          empty={<EmptySection section="applied" />}
        />
      )}
      {section === 'invites' && (
        <PagedList
          query={queries.invites}
          getKey={item => item.id}
          // The key resets the state of a recycled card.
          renderItem={item => <InviteCard key={item.id} invite={item} />}
          header={
            queries.invites.data?.pages[0].total_count ? (
              <Text variant="meta" color="textSecondary">
                {t('applications:invites.privacy')}
              </Text>
            ) : undefined
          }
          skeleton={<CardListSkeleton lineCount={4} />}
          empty={<EmptySection section="invites" />}
        />
      )}
      {section === 'saved' && (
        <PagedList
          query={queries.saved}
          getKey={item => item.id}
          renderItem={item => <SeekerJobCard job={item} />}
          skeleton={<CardListSkeleton lineCount={3} />}
          empty={<EmptySection section="saved" />}
        />
      )}
    </Screen>
  );
}

function EmptySection({ section }: { section: Section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = section === 'invites' ? 'Profile' : 'Jobs';
  return (
    <EmptyState
      icon={sectionIcons[section]}
      title={t(`applications:${section}.emptyTitle`)}
      message={t(`applications:${section}.emptyBody`)}
    >
      <Button
        label={t(`applications:open${screen}`)}
        onPress={() => navigation.navigate('SeekerTabs', { screen })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  sections: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
