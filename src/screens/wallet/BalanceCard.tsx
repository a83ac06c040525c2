import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../api/schema';
import { CornerCircle } from '../../components/CornerCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createStylesHook,
  radius,
  sizes,
  spacing,
  type TextVariant,
} from '../../theme';
import { formatRupees } from '../../utils/format';
import { MinimumDialog } from './MinimumDialog';

export function BalanceCard({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExplaining, setIsExplaining] = useState(false);

  function startWithdrawal() {
    if (wallet.withdrawable_inr < wallet.min_payout_inr) {
      setIsExplaining(true);
    } else {
      navigation.navigate('PayoutSetup');
    }
  }

  return (
    <>
      <Column gap="md" style={styles.card}>
        <CornerCircle />
        <Amount
          label={t('wallet:balance.total')}
          amount={wallet.balance_inr}
          variant="display"
        />
        <Row gap="lg" isWrapping>
          <Row gap="lg" isWrapping style={styles.parts}>
            <Amount
              label={t('wallet:balance.withdrawable')}
              amount={wallet.withdrawable_inr}
            />
            <Amount
              label={t('wallet:balance.pending')}
              amount={wallet.pending_inr}
            />
          </Row>
          <Touchable onPress={startWithdrawal} style={styles.withdraw}>
            <Text variant="label" color="primaryPressed">
              {t('wallet:balance.withdraw')}
            </Text>
          </Touchable>
        </Row>
      </Column>
      <MinimumDialog
        wallet={wallet}
        isVisible={isExplaining}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}

interface AmountProps {
  label: string;
  amount: number;
  variant?: TextVariant;
}

function Amount({ label, amount, variant = 'section' }: AmountProps) {
  const amountText = formatRupees(amount);
  return (
    <Column accessible aria-label={`${label}: ${amountText}`}>
      <Text variant={variant === 'display' ? 'body' : 'meta'} color="onPrimary">
        {label}
      </Text>
      <Text variant={variant} color="onPrimary">
        {amountText}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: 20,
    borderRadius: radius.tabBar,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  parts: { flexGrow: 8, flexShrink: 1 },
  withdraw: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.onPrimary,
  },
}));
