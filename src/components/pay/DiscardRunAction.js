import {formatMonthName} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {IconAction} from '../ui/IconAction';

export function DiscardRunAction({run, onDiscard}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconAction
        icon="trash-2"
        color="accent"
        label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Discard ${formatMonthName(run.month)}’s draft?`}
          message="Requests and adjustments are kept. Staff have not seen this draft."
          confirmLabel="Discard"
          onConfirm={() => onDiscard(run)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
