import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Payout, PayoutMethod, PayoutStatus } from '../../api/schema';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/ListRow';
import type { Tone } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatRupees } from '../../utils/format';

export const payoutMethodIcons: Record<PayoutMethod, IconName> = {
  upi: 'cellphone',
  bank: 'bank-outline',
};

export const payoutTones: Record<PayoutStatus, Tone> = {
  requested: 'warning',
  processing: 'violet',
  paid: 'success',
  failed: 'error',
};

export function PayoutBadge({ status }: { status: PayoutStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`wallet:payout.status.${status}`)}
      tone={payoutTones[status]}
    />
  );
}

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
        hint={`${formatDay(t, payout.created_at)} · ${payout.destination_masked}`}
        accessory={<PayoutBadge status={payout.status} />}
        onPress={() =>
          navigation.navigate('PayoutDetail', { payoutId: payout.id })
        }
      />
    </ListSection>
  );
}
