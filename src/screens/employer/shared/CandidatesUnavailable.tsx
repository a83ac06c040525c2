import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';

/** Replaces a screen of candidates that a company with this status may not see. */
export function CandidatesUnavailable({
  status,
}: {
  status: 'pending' | 'suspended';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="lock-outline"
        satelliteIcon="account"
        title={t(`hiring:unavailable.${status}.title`)}
        message={t(`hiring:unavailable.${status}.body`)}
      >
        <Button
          variant="secondary"
          label={t('hiring:unavailable.action')}
          onPress={() =>
            navigation.navigate(
              'EmployerTabs',
              { screen: 'Company' },
              { pop: true },
            )
          }
        />
      </EmptyState>
    </ScrollContent>
  );
}
