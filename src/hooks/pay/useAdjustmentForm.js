import {nanoid} from '@reduxjs/toolkit';
import {parseDecimalInput, sumDecimals} from '@tallyday/domain/common/decimal';
import {createMoneySchema} from '@tallyday/domain/common/validation';
import {createAdjustmentFields} from '@tallyday/domain/pay/adjustment';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {payEndpoints} from '../../services/pay.service';
import {
  formatDecimalInput,
  withDecimalFields,
} from '../../utils/forms/formValues';
import {useValidatedForm} from '../forms/useValidatedForm';

// A decimal keypad has no minus, so the sign is a field of its own.
function createFormSchema(currencyDigits) {
  return withDecimalFields(
    z.object({
      ...createAdjustmentFields(currencyDigits),
      amount: createMoneySchema(currencyDigits, {isPositive: true}),
      sign: z.literal([1, -1]),
    }),
    {amount: currencyDigits},
  );
}

/** `netChange` is what saving would add to `line`, or 0 without a valid amount. */
export function useAdjustmentForm({line, adjustment, onSaved}) {
  const {employeeId, currencyDigits} = line;
  const [sendAddition] = payEndpoints.addPayAdjustment.useMutation();
  const [sendChange] = payEndpoints.editPayAdjustment.useMutation();
  const [sendRemoval] = payEndpoints.removePayAdjustment.useMutation();
  const [idempotencyKey] = useState(() => nanoid());
  const form = useValidatedForm({
    defaultValues: {
      sign: adjustment?.amount < 0 ? -1 : 1,
      amount: formatDecimalInput(
        adjustment && Math.abs(adjustment.amount),
        currencyDigits,
      ),
      description: adjustment?.description ?? '',
      month: adjustment?.month ?? line.month,
      endMonth: adjustment?.endMonth ?? null,
    },
    schema: createFormSchema(currencyDigits),
    onSubmit({sign, ...fields}) {
      const body = {...fields, amount: sign * fields.amount};
      return adjustment
        ? sendChange({id: adjustment.id, ...body}).unwrap()
        : sendAddition({employeeId, idempotencyKey, ...body}).unwrap();
    },
    onSuccess: () => onSaved('Adjustment saved'),
  });
  const {sign, amount, endMonth} = useWatch({control: form.control});
  const {value} = parseDecimalInput(amount, currencyDigits);

  async function removeAdjustment() {
    await sendRemoval(adjustment.id).unwrap();
    onSaved('Adjustment removed');
  }

  return {
    form,
    endMonth,
    netChange:
      value > 0 ? sumDecimals([sign * value, -(adjustment?.amount ?? 0)]) : 0,
    removeAdjustment,
  };
}
