import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connection';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

/** A Button that sends a change to the server. While offline it is disabled and says why. */
export function WriteButton({ isDisabled, style, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return (
    <Column gap="xs" style={style}>
      <Button {...props} isDisabled={isDisabled || !isOnline} />
      <OfflineReason />
    </Column>
  );
}

/** Says why writes are disabled while offline. A row of several Buttons shows it once. */
export function OfflineReason() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Text variant="meta" color="textSecondary" isCentered>
      {t('common:offline.writeDisabled')}
    </Text>
  );
}
