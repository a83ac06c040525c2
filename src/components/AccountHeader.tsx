import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radius, spacing } from '../theme';
import { CornerCircle } from './CornerCircle';
import { IconButton } from './IconButton';
import { NameHeading } from './NameHeading';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface AccountHeaderProps {
  avatar?: ReactNode;
  title: string;
  subtitle?: string;
}

/** The header of the Profile and Company tabs. It also shows while their data is missing, so that Settings stays reachable. */
export function AccountHeader({ avatar, title, subtitle }: AccountHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <Row
      gap="md"
      style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
    >
      <CornerCircle />
      {avatar}
      <Column isFlexible>
        <NameHeading name={title} color="onPrimary" />
        <Text variant="meta" color="onPrimary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <IconButton
        icon="cog-outline"
        label={t('settings:title')}
        isRaised
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
}));
