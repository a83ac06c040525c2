import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePayout } from '../../api/payouts';
import type { Payout, PayoutStatus } from '../../api/schema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow, ListSection } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { ReportSheet } from '../../components/ReportSheet';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { PayoutBadge, payoutTones } from './PayoutBadge';
import { payoutMethodIcons } from './payoutMethodIcons';
import { listPayoutSteps } from './progressSteps';

const statusIcons: Record<PayoutStatus, IconName> = {
  requested: 'clock-outline',
  processing: 'bank-transfer',
  paid: 'check-bold',
  failed: 'alert-outline',
};

export function PayoutDetailScreen({ route }: RootScreenProps<'PayoutDetail'>) {
  const { t } = useTranslation();
  const { payoutId } = route.params;
  const query = usePayout(payoutId);
  const refreshControl = useRefreshControl(query.refetch);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('wallet:payout.title')} />}
      query={query}
    >
      <QueryView query={query} skeleton={<PayoutSkeleton />}>
        {payout => (
          <ScrollContent refreshControl={refreshControl}>
            <ProgressCard payout={payout} />
            <DestinationSection payout={payout} />
            <Button
              variant="text"
              icon="flag-outline"
              label={t('wallet:report')}
              onPress={() => setIsReporting(true)}
            />
          </ScrollContent>
        )}
      </QueryView>
      <ReportSheet
        isVisible={isReporting}
        subjectType="payout"
        subjectId={payoutId}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}

function PayoutSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Column gap="md" style={styles.summary}>
          <SkeletonBlock isRound width={60} height={60} />
          <SkeletonBlock width="30%" height={28} />
          <SkeletonBlock width="70%" />
        </Column>
        <SkeletonBlock height={112} />
      </Card>
      <Card>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="50%" height={12} />
      </Card>
    </Skeleton>
  );
}

function ProgressCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { status } = payout;
  const amount = formatRupees(payout.amount_inr);
  return (
    <Card>
      <Column gap="sm" style={styles.summary}>
        <IconTile
          icon={statusIcons[status]}
          tone={payoutTones[status]}
          size={60}
          isRound
        />
        <Text role="heading" variant="display">
          {amount}
        </Text>
        <PayoutBadge status={status} />
        <Text color="textSecondary" isCentered>
          {t(`wallet:payout.explanation.${status}`, { amount })}
        </Text>
      </Column>
      <Timeline steps={listPayoutSteps(t, payout)} />
    </Card>
  );
}

function DestinationSection({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <ListRow
        icon={payoutMethodIcons[payout.method]}
        title={t(`wallet:method.${payout.method}`)}
        hint={payout.destination_masked}
      />
      {payout.provider_ref ? (
        <ListRow
          icon="receipt-text-outline"
          title={t('wallet:payout.reference')}
          hint={payout.provider_ref}
        />
      ) : null}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.sm },
});
