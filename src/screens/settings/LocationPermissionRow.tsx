import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';

export function LocationPermissionRow() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  // A query checks again when the user returns from the system settings.
  const { data: status, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => permissions.check('location'),
    networkMode: 'always',
    staleTime: 0,
  });

  async function changePermission() {
    // iOS lists a permission in its settings only after the app has asked for it once.
    if (
      status !== 'denied' ||
      (await permissions.request('location')) !== 'granted'
    ) {
      await permissions.openSettings();
    }
    refetch();
  }

  return (
    <ListRow
      icon="map-marker-outline"
      title={t('settings:location.title')}
      hint={
        status &&
        t(`settings:location.${status === 'blocked' ? 'denied' : status}`)
      }
      accessory={<Icon name="open-in-new" size={20} color="textSecondary" />}
      onPress={changePermission}
    />
  );
}
