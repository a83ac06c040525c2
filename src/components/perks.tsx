import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { FixedPerk } from '../api/schema';
import { Badge } from './Badge';
import type { IconName } from './Icon';

const perkIcons: Record<FixedPerk, IconName> = {
  provident_fund: 'shield-check-outline',
  health_cover: 'heart-pulse',
  esi: 'hospital-box-outline',
  meals: 'food-outline',
  transport: 'bus',
  accommodation: 'bed-outline',
  fuel_allowance: 'gas-station-outline',
  incentives: 'trending-up',
  annual_bonus: 'gift-outline',
  overtime_pay: 'clock-plus-outline',
  paid_leave: 'beach',
  weekly_off: 'calendar-check-outline',
  day_shift: 'weather-sunny',
  flexible_hours: 'clock-outline',
  training: 'school-outline',
  uniform: 'tshirt-crew-outline',
  mobile_allowance: 'cellphone',
  childcare: 'baby-face-outline',
};

function isFixedPerk(perk: string): perk is FixedPerk {
  return Object.keys(perkIcons).includes(perk);
}

export function getPerkIcon(perk: string): IconName {
  return isFixedPerk(perk) ? perkIcons[perk] : 'star-outline';
}

/** Translates a fixed perk. A custom perk is the recruiter's own text. */
export function getPerkLabel(t: TFunction, perk: string): string {
  return isFixedPerk(perk) ? t(`jobs:perk.${perk}`) : perk;
}

export function PerkBadge({ perk }: { perk: string }) {
  const { t } = useTranslation();
  return <Badge icon={getPerkIcon(perk)} label={getPerkLabel(t, perk)} />;
}
