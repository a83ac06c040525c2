import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import { getErrorMessage } from '../../api/errors';
import type { AccountSettings, Role } from '../../api/schema';
import {
  useAccountSettings,
  useUpdateAccountSettings,
} from '../../api/settings';
import type { IconName } from '../../components/Icon';
import { ListRow, ListSection, SwitchRow } from '../../components/ListRow';
import { SkeletonBlock } from '../../components/Skeleton';
import { OfflineReason } from '../../components/WriteButton';
import { useToast } from '../../context/ToastContext';

interface SwitchDefinition {
  field: Exclude<keyof AccountSettings, 'language'>;
  topic: 'newJobs' | 'applications' | 'invites' | 'money' | 'applicants';
  icon: IconName;
}

const switchesByRole: Record<Role, SwitchDefinition[]> = {
  seeker: [
    { field: 'notify_new_jobs', topic: 'newJobs', icon: 'briefcase-outline' },
    {
      field: 'notify_applications',
      topic: 'applications',
      icon: 'file-document-outline',
    },
    { field: 'notify_invites', topic: 'invites', icon: 'email-open-outline' },
    { field: 'notify_money', topic: 'money', icon: 'wallet-outline' },
  ],
  employer: [
    {
      field: 'notify_applications',
      topic: 'applicants',
      icon: 'account-plus-outline',
    },
  ],
};

export function NotificationSwitches() {
  const { t } = useTranslation();
  const role = useAccount().data?.role ?? 'seeker';
  const { data: settings, error, isFetching, refetch } = useAccountSettings();
  return (
    <ListSection title={t('notifications:title')}>
      {!settings && error && !isFetching ? (
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('common:action.retry')}
          hint={getErrorMessage(error)}
          onPress={refetch}
        />
      ) : (
        switchesByRole[role].map(definition => (
          <NotificationSwitch
            key={definition.field}
            {...definition}
            savedValue={settings?.[definition.field]}
          />
        ))
      )}
      <OfflineReason />
    </ListSection>
  );
}

/** savedValue is undefined while the settings load. */
function NotificationSwitch({
  field,
  topic,
  icon,
  savedValue,
}: SwitchDefinition & { savedValue?: boolean }) {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useUpdateAccountSettings();
  const isOnline = useIsOnline();
  const row = {
    icon,
    title: t(`settings:switch.${topic}.title`),
    hint: t(`settings:switch.${topic}.hint`),
  };
  const value = update.isPending ? update.variables[field] : savedValue;
  return value === undefined ? (
    <ListRow
      {...row}
      accessory={<SkeletonBlock width={48} height={28} isRound />}
    />
  ) : (
    <SwitchRow
      {...row}
      value={value}
      disabled={!isOnline}
      onChange={isOn =>
        update.mutate({ [field]: isOn }, { onError: toast.showError })
      }
    />
  );
}
