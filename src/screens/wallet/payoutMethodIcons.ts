import type { PayoutMethod } from '../../api/schema';
import type { IconName } from '../../components/Icon';

export const payoutMethodIcons: Record<PayoutMethod, IconName> = {
  upi: 'cellphone',
  bank: 'bank-outline',
};
