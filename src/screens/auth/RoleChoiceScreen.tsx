import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetRole, useSignOut } from '../../api/account';
import type { Role } from '../../api/schema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen, ScrollContent } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useIsSmallScreen,
} from '../../theme';

const roleIcons: Record<Role, IconName> = {
  seeker: 'briefcase-search',
  employer: 'office-building',
};

export function RoleChoiceScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const [selectedRole, setSelectedRole] = useState<Role>('seeker');
  const [isConfirming, setIsConfirming] = useState(false);
  const setRole = useSetRole();
  const signOut = useSignOut();

  function selectRole(role: Role) {
    setSelectedRole(role);
    setIsConfirming(true);
  }

  return (
    <Screen>
      <ScrollContent isForm contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant={isSmallScreen ? 'title' : 'display'}>
            {t('auth:role.title')}
          </Text>
          <Text color="textSecondary">{t('auth:role.body')}</Text>
        </Column>
        <Column gap="lg">
          <RoleCard
            accountRole="seeker"
            isPrimary
            onPress={() => selectRole('seeker')}
          />
          <RoleCard
            accountRole="employer"
            onPress={() => selectRole('employer')}
          />
        </Column>
        <Button
          variant="text"
          label={t('auth:role.otherNumber')}
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
      </ScrollContent>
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
    </Screen>
  );
}

function RoleCard({
  accountRole,
  isPrimary,
  onPress,
}: {
  accountRole: Role;
  isPrimary?: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  return (
    <Card
      onPress={onPress}
      style={[
        styles.card,
        isSmallScreen && styles.compactCard,
        isPrimary && styles.primaryCard,
      ]}
    >
      <IconTile icon={roleIcons[accountRole]} size={48} isRound />
      <Row>
        <Column isFlexible>
          <Text
            variant={isSmallScreen ? 'section' : 'title'}
            color={isPrimary ? 'onPrimary' : 'text'}
          >
            {t(`auth:role.${accountRole}.title`)}
          </Text>
          <Text color={isPrimary ? 'onPrimary' : 'textSecondary'}>
            {t(`auth:role.${accountRole}.body`)}
          </Text>
        </Column>
        <Icon
          name="arrow-right"
          size={26}
          color={isPrimary ? 'onPrimary' : 'link'}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { justifyContent: 'center' },
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
  compactCard: { gap: spacing.sm, padding: spacing.lg },
  primaryCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
