import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePayouts } from '../../api/payouts';
import type { Payout, WalletEntry } from '../../api/schema';
import { useWalletEntries } from '../../api/wallet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CardListSkeleton } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PayoutCard } from './PayoutCard';
import { WalletEntryCard } from './WalletEntryCard';

const sections = ['entries', 'payouts'] as const;

function getId(item: { id: string }): string {
  return item.id;
}

export function WalletHistoryScreen({
  navigation,
}: RootScreenProps<'WalletHistory'>) {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof sections)[number]>('entries');
  const entries = useWalletEntries();
  const payouts = usePayouts();

  const listProps = {
    getKey: getId,
    skeleton: <CardListSkeleton lineCount={0} />,
    empty: (
      <EmptyState
        icon="wallet"
        satelliteIcon="currency-inr"
        title={t(`wallet:history.${section}.emptyTitle`)}
        message={t(`wallet:history.${section}.emptyBody`)}
      >
        <Button
          label={t('wallet:history.backToRefer')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    ),
  };
  return (
    <Screen
      header={<ScreenHeader title={t('wallet:history.title')} />}
      query={section === 'entries' ? entries : payouts}
    >
      <SegmentedControl
        options={sections.map(value => ({
          value,
          label: t(`wallet:history.${value}.tab`),
        }))}
        value={section}
        onChange={value => setSection(value)}
        style={styles.sections}
      />
      {section === 'entries' ? (
        <PagedList<WalletEntry>
          key={section}
          {...listProps}
          query={entries}
          renderItem={entry => <WalletEntryCard entry={entry} />}
        />
      ) : (
        <PagedList<Payout>
          key={section}
          {...listProps}
          query={payouts}
          renderItem={payout => <PayoutCard payout={payout} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
