import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {Swipeable} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {useAction} from '../../hooks/common/useAction';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {RequestRow} from '../requests/RequestRow';
import {Spinner} from '../ui/Spinner';

// A decision is final, so the swipe must uncover the whole panel.
const PANEL_WIDTH = 96;

const SCREEN_READER_ACTIONS = [
  {name: 'approve', label: 'Approve'},
  {name: 'reject', label: 'Reject'},
];

const Panel = styled.View`
  align-items: center;
  justify-content: center;
  gap: 2px;
  width: ${PANEL_WIDTH}px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

function SwipePanel({icon, label, color, isBusy}) {
  return (
    <Panel aria-hidden $color={color}>
      {isBusy ? (
        <Spinner color="onButton" />
      ) : (
        <FeatherIcon name={icon} size={20} color="onButton" />
      )}
      <AppText variant="label" color="onButton">
        {label}
      </AppText>
    </Panel>
  );
}

/** A swipe to the right calls `onApprove`, and one to the left `onReject`. */
export function ApprovalRow({request, onApprove, onReject}) {
  const navigation = useNavigation();
  const swipeableRef = useRef(null);
  // With a mouse, the release that ends a swipe is also a click on the row.
  const isSwipingRef = useRef(false);
  const [decideRequest, isDeciding] = useAction(async decision => {
    try {
      await (decision === 'approve' ? onApprove : onReject)(request);
    } finally {
      swipeableRef.current?.close();
    }
  });
  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={PANEL_WIDTH}
      rightThreshold={PANEL_WIDTH}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => (
        <SwipePanel
          icon="check"
          label="Approve"
          color="successButton"
          isBusy={isDeciding}
        />
      )}
      renderRightActions={() => (
        <SwipePanel icon="x" label="Reject" color="dangerButton" />
      )}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableWillOpen={openedSide =>
        decideRequest(openedSide === 'left' ? 'approve' : 'reject')
      }
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}>
      <RequestRow
        request={request}
        status={null}
        extraDetail={getRequestDescriptor(request.type).describeApproval?.(
          request,
        )}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={event =>
          decideRequest(event.nativeEvent.actionName)
        }
        onPress={() =>
          !isSwipingRef.current &&
          navigation.navigate('RequestDetail', {id: request.id})
        }
      />
    </Swipeable>
  );
}
