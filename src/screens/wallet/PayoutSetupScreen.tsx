import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits';
import type { Wallet } from '../../api/schema';
import { useWallet } from '../../api/wallet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Field } from '../../components/Field';
import { LoadingScreen } from '../../components/LoadingScreen';
import { MoneyField } from '../../components/MoneyField';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WriteButton } from '../../components/WriteButton';
import type { RootScreenProps } from '../../navigation/types';
import { formatRupees } from '../../utils/format';
import { BankFields, UpiFields } from './DestinationFields';
import { payoutMethodIcons } from './payoutMethodIcons';
import { getMaxPayout, usePayoutForm } from './usePayoutForm';

export function PayoutSetupScreen({
  navigation,
}: RootScreenProps<'PayoutSetup'>) {
  const { t } = useTranslation();
  const wallet = useWallet();
  return wallet.data ? (
    <PayoutForm
      wallet={wallet.data}
      onCreated={payoutId => navigation.replace('PayoutDetail', { payoutId })}
    />
  ) : (
    <LoadingScreen title={t('wallet:setup.title')} query={wallet} />
  );
}

interface PayoutFormProps {
  wallet: Wallet;
  onCreated(payoutId: string): void;
}

function PayoutForm({ wallet, onCreated }: PayoutFormProps) {
  const { t } = useTranslation();
  const { form, confirmation, createPayout, ...flow } = usePayoutForm(wallet);
  const { control, formState } = form;
  const method = useController({ control, name: 'method' }).field;
  const Destination = method.value === 'upi' ? UpiFields : BankFields;
  return (
    <Screen
      header={<ScreenHeader title={t('wallet:setup.title')} />}
      footer={
        <>
          <ErrorMessage message={formState.errors.root?.message} />
          <WriteButton
            label={t('common:action.continue')}
            isBusy={flow.isReviewing}
            onPress={flow.review}
          />
        </>
      }
    >
      <ScrollContent isForm>
        <MoneyField
          control={control}
          name="amount_inr"
          label={t('wallet:setup.amount.label')}
          hint={t('wallet:setup.amount.hint', {
            minimum: formatRupees(wallet.min_payout_inr),
            maximum: formatRupees(getMaxPayout(wallet)),
          })}
        />
        <Field label={t('wallet:setup.methodLabel')}>
          <SegmentedControl
            options={limits.PayoutMethod.enum.map(value => ({
              value,
              label: t(`wallet:method.${value}`),
              icon: payoutMethodIcons[value],
            }))}
            value={method.value}
            onChange={method.onChange}
          />
        </Field>
        <Destination control={control} />
        <Notice icon="shield-lock-outline" message={t('wallet:setup.safety')} />
      </ScrollContent>
      {confirmation && (
        <ConfirmDialog
          isVisible={flow.isConfirming}
          icon={payoutMethodIcons[confirmation.preview.method]}
          title={t('wallet:confirm.title', {
            amount: formatRupees(confirmation.preview.amount_inr),
          })}
          message={t('wallet:confirm.body', {
            destination: confirmation.preview.destination_masked,
          })}
          confirmLabel={t('wallet:confirm.action')}
          mutation={createPayout}
          onConfirm={() => createPayout.mutate(confirmation)}
          onClose={flow.cancelConfirmation}
          onHidden={() => createPayout.data && onCreated(createPayout.data.id)}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !createPayout.isSuccess}
      />
    </Screen>
  );
}
