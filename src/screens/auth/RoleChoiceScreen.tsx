import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetRole, useSignOut } from '../../api/account';
import type { Role } from '../../api/schema';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HeroScreen } from './HeroScreen';
import { RoleCard, roleIcons } from './RoleCard';

export function RoleChoiceScreen() {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState<Role>('seeker');
  const [isConfirming, setIsConfirming] = useState(false);
  const setRole = useSetRole();
  const signOut = useSignOut();

  function selectRole(role: Role) {
    setSelectedRole(role);
    setIsConfirming(true);
  }

  return (
    <HeroScreen title={t('auth:role.title')} message={t('auth:role.body')}>
      <RoleCard
        accountRole="seeker"
        isPrimary
        onPress={() => selectRole('seeker')}
      />
      <RoleCard accountRole="employer" onPress={() => selectRole('employer')} />
      <Button
        variant="text"
        label={t('auth:role.otherNumber')}
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={roleIcons[selectedRole]}
        title={t(`auth:role.${selectedRole}.confirmTitle`)}
        message={t('auth:role.confirmBody')}
        confirmLabel={t('common:action.continue')}
        mutation={setRole}
        onConfirm={() => setRole.mutate(selectedRole)}
        onClose={() => setIsConfirming(false)}
      />
    </HeroScreen>
  );
}
