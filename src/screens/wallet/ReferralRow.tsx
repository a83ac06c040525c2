import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Referral, ReferralStatus } from '../../api/schema';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, type Tone } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatRupees } from '../../utils/format';

const statusTones: Record<ReferralStatus, Tone> = {
  joined: 'info',
  qualified: 'warning',
  rewarded: 'success',
  void: 'neutral',
};

export function getRefereeName(t: TFunction, referral: Referral): string {
  return referral.referee_name || t('wallet:referral.deletedName');
}

export function ReferralRow({
  referral,
  onPress,
}: {
  referral: Referral;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { status, reward_at: rewardAt } = referral;
  const name = getRefereeName(t, referral);
  const amount = formatRupees(referral.reward_inr);
  const day = rewardAt && formatDay(t, rewardAt);
  return (
    <Touchable onPress={() => onPress()}>
      <Row gap="md" style={styles.row}>
        <Avatar name={name} size={40} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t(`wallet:referral.summary.${status}`, { amount, day })}
          </Text>
        </Column>
        <Badge
          tone={statusTones[status]}
          label={
            status === 'rewarded'
              ? `+${amount}`
              : t(`wallet:referral.status.${status}`)
          }
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
