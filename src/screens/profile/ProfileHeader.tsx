import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../api/account';
import type { Profile } from '../../api/schema';
import { CornerCircle } from '../../components/CornerCircle';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radius, spacing } from '../../theme';
import { formatPhone } from '../../utils/format';
import { ProfilePhoto } from './ProfilePhoto';

/** Also shows while the profile is missing, so that Settings stays reachable. */
export function ProfileHeader({ profile }: { profile?: Profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const phone = useAccount().data?.phone ?? '';
  return (
    <Row
      gap="lg"
      style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
    >
      <CornerCircle />
      {profile && <ProfilePhoto profile={profile} />}
      <Column isFlexible>
        <Text
          role="heading"
          variant="section"
          color="onPrimary"
          numberOfLines={2}
        >
          {profile?.name ?? t('common:tab.profile')}
        </Text>
        <Text variant="meta" color="onPrimary">
          {formatPhone(phone)}
        </Text>
      </Column>
      <IconButton
        icon="cog-outline"
        label={t('profile:settings')}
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
