import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type PayoutRequest,
  useCreatePayout,
  usePreviewPayout,
} from '../../api/payouts';
import type {
  PayoutInput,
  PayoutMethod,
  PayoutPreview,
  Wallet,
} from '../../api/schema';
import { useIdempotencyKeys } from '../../api/useIdempotencyKeys';
import { formatNumber } from '../../utils/format';
import { parseRupees } from '../../utils/parseRupees';
import { setServerError } from '../../utils/setServerError';

export interface PayoutFormValues {
  amount_inr: string;
  method: PayoutMethod;
  upi_id: string;
  account_holder: string;
  account_number: string;
  repeated_account_number: string;
  ifsc: string;
}

interface Confirmation extends PayoutRequest {
  preview: PayoutPreview;
}

export function getMaxPayout(wallet: Wallet): number {
  return Math.min(wallet.withdrawable_inr, wallet.daily_remaining_inr);
}

function toPayoutInput(values: PayoutFormValues): PayoutInput {
  const { method, upi_id, account_holder, account_number, ifsc } = values;
  const amount_inr = parseRupees(values.amount_inr).amount!;
  return method === 'upi'
    ? { amount_inr, method, upi_id }
    : { amount_inr, method, account_holder, account_number, ifsc };
}

/** Takes a payout from its form, through the server's preview, to its confirmation. */
export function usePayoutForm(wallet: Wallet) {
  const form = useForm<PayoutFormValues>({
    defaultValues: {
      amount_inr: formatNumber(getMaxPayout(wallet)),
      method: 'upi',
      upi_id: '',
      account_holder: '',
      account_number: '',
      repeated_account_number: '',
      ifsc: '',
    },
  });
  const previewPayout = usePreviewPayout();
  const createPayout = useCreatePayout();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const getIdempotencyKey = useIdempotencyKeys();

  const review = form.handleSubmit(values => {
    const input = toPayoutInput(values);
    previewPayout.mutate(input, {
      onSuccess(preview) {
        createPayout.reset();
        setConfirmation({
          input,
          preview,
          idempotencyKey: getIdempotencyKey(input),
        });
        setIsConfirming(true);
      },
      onError: error => setServerError(form, error),
    });
  });

  return {
    form,
    review,
    isReviewing: previewPayout.isPending,
    confirmation,
    isConfirming: isConfirming && !createPayout.isSuccess,
    /** Has no effect while the request is in flight, so that its outcome is seen. */
    cancelConfirmation: () => setIsConfirming(createPayout.isPending),
    createPayout,
  };
}
