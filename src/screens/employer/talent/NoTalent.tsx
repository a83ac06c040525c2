import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { widenRadius } from '../../../utils/widenRadius';

interface NoTalentProps {
  radiusKm: number;
  onChangeRadius(radiusKm: number): void;
}

export function NoTalent({ radiusKm, onChangeRadius }: NoTalentProps) {
  const { t } = useTranslation();
  const widerKm = widenRadius(radiusKm);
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
