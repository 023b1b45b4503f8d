import {useAction} from '../../hooks/common/useAction';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Stack} from './Stack';

/** Asks before `onConfirm`. It closes on success, and stays open under a toast on failure. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const [confirmAction, isBusy] = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Stack isRow gap="md" align="stretch">
          <ActionButton
            isStretched
            variant="secondary"
            label={cancelLabel}
            onPress={onClose}
          />
          <ActionButton
            isStretched
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={confirmAction}
          />
        </Stack>
      }>
      {message ? <AppText color="secondary">{message}</AppText> : null}
      {children}
    </BottomSheet>
  );
}
