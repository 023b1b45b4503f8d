import {useState} from 'react';
import {ActionButton} from './ActionButton';
import {ConfirmSheet} from './ConfirmSheet';

/** A destructive button that asks first. Other props go to the `ConfirmSheet`. */
export function ConfirmButton({label, icon, isStretched, ...sheetProps}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        variant="danger"
        label={label}
        icon={icon}
        isStretched={isStretched}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          confirmLabel={label}
          {...sheetProps}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
