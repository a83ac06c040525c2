import { useTranslation } from 'react-i18next';

import type { PayoutStatus } from '../../api/schema';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme';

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
