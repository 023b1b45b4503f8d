import {formatDecimal} from '@tallyday/domain/common/format';
import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../store/networkSlice';
import {ActionButton} from '../ui/ActionButton';

export function BulkApprovalButton({selectedCount, onPress}) {
  if (!useSelector(selectIsOnline)) {
    return (
      <ActionButton
        isDisabled
        icon="wifi-off"
        label="Deciding needs a connection"
      />
    );
  }
  return selectedCount === 0 ? (
    <ActionButton isDisabled label="Nothing selected" />
  ) : (
    <ActionButton
      icon="check"
      label={`Approve ${formatDecimal(selectedCount)} selected`}
      onPress={onPress}
    />
  );
}
