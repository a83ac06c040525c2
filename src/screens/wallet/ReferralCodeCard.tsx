import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Wallet } from '../../api/schema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { useShareInvite } from './useShareInvite';

export function ReferralCodeCard({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareInvite = useShareInvite(wallet);
  const code = wallet.referral_code;
  return (
    <Card>
      <Column>
        <Text role="heading" variant="cardTitle">
          {t('wallet:invite.title', {
            amount: formatRupees(wallet.reward_inr),
          })}
        </Text>
        <Text variant="meta" color="textSecondary">
          {t('wallet:invite.body', { dayCount: wallet.reward_delay_days })}
        </Text>
      </Column>
      <Row isWrapping>
        <View style={styles.codeBox}>
          <Text
            selectable
            aria-label={t('wallet:invite.codeLabel', {
              code: [...code].join(' '),
            })}
            variant="section"
            color="onTint"
            style={styles.code}
          >
            {code.slice(0, 4)} {code.slice(4)}
          </Text>
        </View>
        <Button
          icon="share-variant"
          label={t('wallet:invite.share')}
          onPress={shareInvite}
          style={styles.share}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  codeBox: {
    flexGrow: 4,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.tint,
  },
  code: { letterSpacing: 1.5 },
  share: { flexGrow: 1 },
}));
