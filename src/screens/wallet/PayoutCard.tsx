import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Payout } from '../../api/schema';
import { ListRow, ListSection } from '../../components/ListRow';
import { formatDay } from '../../utils/dates';
import { formatRupees } from '../../utils/format';
import { PayoutBadge } from './PayoutBadge';
import { payoutMethodIcons } from './payoutMethodIcons';

export function PayoutCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon={payoutMethodIcons[payout.method]}
        title={t('wallet:payout.cardTitle', {
          amount: formatRupees(payout.amount_inr),
        })}
        hint={`${payout.destination_masked}\n${formatDay(t, payout.created_at)}`}
        accessory={<PayoutBadge status={payout.status} />}
        onPress={() =>
          navigation.navigate('PayoutDetail', { payoutId: payout.id })
        }
      />
    </ListSection>
  );
}
