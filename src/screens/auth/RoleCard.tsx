import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/schema';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useIsSmallScreen,
} from '../../theme';

export const roleIcons: Record<Role, IconName> = {
  seeker: 'briefcase-search',
  employer: 'office-building',
};

interface RoleCardProps {
  accountRole: Role;
  isPrimary?: boolean;
  onPress(): void;
}

export function RoleCard({ accountRole, isPrimary, onPress }: RoleCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  return (
    <Card
      onPress={onPress}
      style={[
        styles.card,
        isSmallScreen && styles.compact,
        isPrimary && styles.primary,
      ]}
    >
      <Row gap="md">
        <IconTile icon={roleIcons[accountRole]} size={48} isRound />
        <Column isFlexible>
          <Text
            variant={isSmallScreen ? 'cardTitle' : 'section'}
            color={isPrimary ? 'onPrimary' : 'text'}
          >
            {t(`auth:role.${accountRole}.title`)}
          </Text>
          <Text
            variant={isSmallScreen ? 'meta' : 'body'}
            color={isPrimary ? 'onPrimary' : 'textSecondary'}
          >
            {t(`auth:role.${accountRole}.body`)}
          </Text>
        </Column>
        <Icon name="arrow-right" color={isPrimary ? 'onPrimary' : 'link'} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: 116,
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  compact: { minHeight: 96, paddingVertical: spacing.md },
  primary: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
