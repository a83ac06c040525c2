import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { type MapSearch, useClusterJobs } from '../../../api/clusters';
import type { JobCard, JobCluster } from '../../../api/schema';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useIsSmallScreen,
} from '../../../theme';
import { SeekerJobCard } from '../SeekerJobCard';

interface ClusterJobListProps extends Pick<ViewProps, 'onLayout'> {
  search: MapSearch;
  cluster: JobCluster;
  onClose(): void;
}

const getJobId = (job: JobCard) => job.id;

/** The jobs on one spot. It is a panel and not a modal, so it is still open on returning from a job. */
export function ClusterJobList({
  search,
  cluster,
  onClose,
  onLayout,
}: ClusterJobListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const jobs = useClusterJobs(search, cluster.bounds);
  const count = jobs.data?.pages[0].total_count ?? cluster.job_count;
  return (
    <View onLayout={onLayout} style={styles.panel}>
      <Row style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t('map:spot.title', { count })}
        </Text>
        <IconButton
          icon="close"
          label={t('common:action.close')}
          onPress={onClose}
        />
      </Row>
      <PagedList
        query={jobs}
        getKey={getJobId}
        renderItem={job => (
          <SeekerJobCard job={job} isCompact={isSmallScreen} />
        )}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t('map:spot.emptyTitle')}
            message={t('map:spot.emptyBody')}
          />
        }
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: '75%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  header: {
    paddingTop: spacing.sm,
    paddingRight: spacing.md,
    paddingLeft: spacing.xl,
  },
  title: { flex: 1 },
}));
