import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api/connection';
import { useProfile, useUpdateProfile } from '../../../api/profile';
import { Button } from '../../../components/Button';
import { RequestError } from '../../../components/ErrorMessage';
import { RadioRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { OfflineReason } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';

const MINUTE_OPTIONS = [30, 45, 60, 90, 120];

/** Asks for the seeker's current commute while the profile has none, since the hours saved depend on it. */
export function CurrentCommutePrompt() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const profile = useProfile().data;
  const update = useUpdateProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function saveMinutes(minutes: number) {
    update.mutate(
      { current_commute_minutes: minutes },
      {
        onSuccess() {
          setIsSheetVisible(false);
          toast.showSuccess(t('profile:saved'));
        },
      },
    );
  }

  return (
    <>
      {profile && !profile.current_commute_minutes && (
        <Button
          variant="secondary"
          icon="clock-fast"
          label={t('jobs:commute.askCurrent')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        title={t('profile:travel.commuteLabel')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHidden={update.reset}
      >
        <Text color="textSecondary">{t('profile:travel.commuteHint')}</Text>
        <RequestError error={update.error} />
        <Column role="radiogroup">
          {MINUTE_OPTIONS.map(minutes => (
            <RadioRow
              key={minutes}
              title={t('profile:travel.minutes', { minutes })}
              isSelected={
                !update.isError &&
                minutes === update.variables?.current_commute_minutes
              }
              disabled={!isOnline || update.isPending}
              onPress={() => saveMinutes(minutes)}
            />
          ))}
        </Column>
        <OfflineReason />
      </Sheet>
    </>
  );
}
