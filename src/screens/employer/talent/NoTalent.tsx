import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

const WIDENING_STEP_KM = 5;

interface NoTalentProps {
  radiusKm: number;
  onChangeRadius(radiusKm: number): void;
}

export function NoTalent({ radiusKm, onChangeRadius }: NoTalentProps) {
  const { t } = useTranslation();
  const widerKm = Math.min(
    radiusKm + WIDENING_STEP_KM,
    limits.RadiusKm.maximum,
  );
  return (
    <EmptyState
      icon="office-building"
      satelliteIcon="account"
      title={t('hiring:talent.emptyTitle', { radiusKm })}
      message={t('hiring:talent.emptyBody')}
    >
      {widerKm > radiusKm && (
        <Button
          label={t('hiring:talent.widen', { radiusKm: widerKm })}
          onPress={() => onChangeRadius(widerKm)}
        />
      )}
    </EmptyState>
  );
}
