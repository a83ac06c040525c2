import type { Ref } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';

import { limits } from '../../api/limits';
import { FormTextField } from '../../components/FormTextField';
import { toLatinDigits } from '../../utils/digits';
import {
  createAccountNumberMask,
  createIfscMask,
  createVerbatimMask,
} from './masks';
import type { PayoutFormValues } from './usePayoutForm';

// These inputs set no maxLength, because it would cut pasted text without a message.
function createMaskedInput(mask: Mask, inputProps: TextInputProps) {
  return function MaskedInput(
    props: TextInputProps & { ref?: Ref<TextInput> },
  ) {
    return (
      <MaskInput
        {...props}
        {...inputProps}
        mask={mask}
        autoCorrect={false}
        autoComplete="off"
      />
    );
  };
}

const UpiInput = createMaskedInput(createVerbatimMask, {
  placeholder: 'name@bank',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
});
const AccountNumberInput = createMaskedInput(createAccountNumberMask, {
  keyboardType: 'number-pad',
});
const IfscInput = createMaskedInput(createIfscMask, {
  placeholder: 'SBIN 0001234',
  autoCapitalize: 'characters',
});

interface DestinationFieldsProps {
  control: Control<PayoutFormValues>;
}

export function UpiFields({ control }: DestinationFieldsProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="upi_id"
      rules={{ required: t('wallet:setup.upi.required') }}
      Input={UpiInput}
      label={t('wallet:method.upi')}
      hint={t('wallet:setup.upi.hint')}
    />
  );
}

export function BankFields({ control }: DestinationFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="account_holder"
        rules={{ required: t('wallet:setup.holder.required') }}
        label={t('wallet:setup.holder.label')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={limits.Name.maxLength}
      />
      <FormTextField
        control={control}
        name="account_number"
        rules={{
          required: t('wallet:setup.account.required'),
          deps: 'repeated_account_number',
        }}
        Input={AccountNumberInput}
        label={t('wallet:setup.account.label')}
      />
      <FormTextField
        control={control}
        name="repeated_account_number"
        rules={{
          validate: (text, values) =>
            normalizeNumber(text) === normalizeNumber(values.account_number) ||
            t('wallet:setup.account.mismatch'),
        }}
        Input={AccountNumberInput}
        label={t('wallet:setup.account.repeatLabel')}
      />
      <FormTextField
        control={control}
        name="ifsc"
        rules={{ required: t('wallet:setup.ifsc.required') }}
        Input={IfscInput}
        label={t('wallet:setup.ifsc.label')}
        hint={t('wallet:setup.ifsc.hint')}
      />
    </>
  );
}

function normalizeNumber(text: string): string {
  return toLatinDigits(text).replace(/[\s-]/g, '');
}
