import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useSignOut } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow, ListSection } from '../../components/ListRow';
import { formatPhone } from '../../utils/format';
import { useConfirmationLink } from '../profile/useConfirmationLink';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccount().data;
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <ListSection title={t('settings:section.account')}>
      {user?.email && !user.is_email_confirmed ? (
        <UnconfirmedEmailRow email={user.email} />
      ) : null}
      <ListRow
        icon="logout"
        title={t('common:action.signOut')}
        hint={user && formatPhone(user.phone)}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ListRow
        icon="delete-outline"
        tone="error"
        title={t('settings:delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        icon="logout"
        title={t('settings:signOut.title')}
        message={t('settings:signOut.body')}
        confirmLabel={t('common:action.signOut')}
        // Passed only for its progress, because signing out also works offline.
        mutation={signOut.isPending ? signOut : undefined}
        onConfirm={() => signOut.mutate()}
      />
    </ListSection>
  );
}

function UnconfirmedEmailRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { isSending, resendLink } = useConfirmationLink();
  const isOnline = useIsOnline();
  return (
    <ListRow
      icon="email-alert-outline"
      tone="warning"
      title={t('profile:email.confirmTitle')}
      hint={t('settings:email.hint', { email })}
      disabled={isSending || !isOnline}
      onPress={resendLink}
    />
  );
}
