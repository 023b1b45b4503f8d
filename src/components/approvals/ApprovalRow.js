import {useNavigation} from '@react-navigation/native';
import {useRequestFormatting} from '../../hooks/requests/useRequestFormatting';
import {joinDetails} from '../../utils/common/text';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {RequestRow} from '../requests/RequestRow';
import {SELECTION_CONTENT_STYLE, SelectionRow} from './SelectionRow';
import {SwipeToDecide} from './SwipeToDecide';

const SCREEN_READER_ACTIONS = [
  {name: 'approve', label: 'Approve'},
  {name: 'reject', label: 'Reject'},
];

/** `item` is the group's entry for `request`. A swipe calls `onDecide(request, decision)`. */
export function ApprovalRow({request, item, hasCheckbox, selection, onDecide}) {
  const navigation = useNavigation();
  const {summarizeRequest, describeApproval} = getRequestDescriptor(
    request.type,
  );
  const {title, details} = summarizeRequest(request, useRequestFormatting());
  // With a mouse, the release that ends a swipe is also a press.
  return (
    <SwipeToDecide onDecide={decision => onDecide(request, decision)}>
      {isSwiping => (
        <SelectionRow
          label={joinDetails(title, ...details)}
          items={[item]}
          hasCheckbox={hasCheckbox}
          isSelected={selection.isSelected}
          onToggle={items => !isSwiping() && selection.toggleItems(items)}>
          <RequestRow
            request={request}
            icon={null}
            status={null}
            extraDetail={describeApproval?.(request)}
            style={SELECTION_CONTENT_STYLE}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={event =>
              onDecide(request, event.nativeEvent.actionName)
            }
            onPress={() =>
              !isSwiping() &&
              navigation.navigate('RequestDetail', {id: request.id})
            }
          />
        </SelectionRow>
      )}
    </SwipeToDecide>
  );
}
