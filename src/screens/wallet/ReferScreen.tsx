import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePayouts } from '../../api/payouts';
import { useReferrals } from '../../api/referrals';
import { useWallet } from '../../api/wallet';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useRefreshControl } from '../../components/useRefreshControl';
import { BalanceCard } from './BalanceCard';
import { PayoutCard } from './PayoutCard';
import { ReferralCodeCard } from './ReferralCodeCard';
import { ReferralList } from './ReferralList';
import { ReferSkeleton } from './ReferSkeleton';

export function ReferScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walletQuery = useWallet();
  const referrals = useReferrals();
  const payouts = usePayouts();
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      walletQuery.refetch(),
      referrals.refetch(),
      payouts.refetch(),
    ]),
  );
  const unsettledPayouts = payouts.data?.pages[0].items.filter(
    ({ status }) => status === 'requested' || status === 'processing',
  );

  const historyButton = (
    <Button
      variant="text"
      icon="history"
      label={t('wallet:history.open')}
      onPress={() => navigation.navigate('WalletHistory')}
      style={styles.history}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('wallet:title')} action={historyButton} />}
      query={walletQuery}
    >
      <QueryView query={walletQuery} skeleton={<ReferSkeleton />}>
        {wallet => (
          <ScrollContent refreshControl={refreshControl}>
            <BalanceCard wallet={wallet} />
            {unsettledPayouts?.map(payout => (
              <PayoutCard key={payout.id} payout={payout} />
            ))}
            <ReferralCodeCard wallet={wallet} />
            <ReferralList query={referrals} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ history: { paddingRight: 0 } });
