import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { WalletEntry, WalletEntryKind } from '../../api/schema';
import type { IconName } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDayAndTime } from '../../utils/dates';
import { formatRupees } from '../../utils/format';

const kindIcons: Record<WalletEntryKind, IconName> = {
  referral: 'gift-outline',
  payout: 'arrow-top-right',
  reversal: 'cash-refund',
};

export function WalletEntryCard({ entry }: { entry: WalletEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCredit = entry.amount_inr > 0;
  const openPayout = () =>
    navigation.navigate('PayoutDetail', { payoutId: entry.ref_id });
  return (
    <ListSection>
      <ListRow
        icon={kindIcons[entry.kind]}
        tone={isCredit ? 'success' : 'info'}
        title={t(`wallet:history.kind.${entry.kind}`)}
        hint={formatDayAndTime(t, entry.created_at)}
        accessory={
          <Text variant="cardTitle" color={isCredit ? 'success' : 'text'}>
            {isCredit ? '+' : '−'}
            {formatRupees(Math.abs(entry.amount_inr))}
          </Text>
        }
        onPress={entry.kind === 'referral' ? undefined : openPayout}
      />
    </ListSection>
  );
}
