import {useRef, useState} from 'react';
import {Animated, Platform, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';

const DECISION_DISTANCE = 96;
const ACTIVATION_DISTANCE = 10;

const PANELS = {
  approve: {
    icon: 'check',
    label: 'Approve',
    color: 'successButton',
    align: 'flex-start',
  },
  reject: {
    icon: 'x',
    label: 'Reject',
    color: 'dangerButton',
    align: 'flex-end',
  },
};

const Panel = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  align-items: ${({$align}) => $align};
  justify-content: center;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

const PanelLabel = styled.View`
  align-items: center;
  gap: 2px;
  width: ${DECISION_DISTANCE}px;
`;

function SwipePanel({icon, label, color, align}) {
  return (
    <Panel aria-hidden $color={color} $align={align}>
      <PanelLabel>
        <FeatherIcon name={icon} size={20} color="onButton" />
        <AppText variant="label" color="onButton">
          {label}
        </AppText>
      </PanelLabel>
    </Panel>
  );
}

const getDecision = translationX => (translationX > 0 ? 'approve' : 'reject');

/**
 * Calls `onDecide` with `approve` or `reject` when `children(isSwiping)` is released
 * at least `DECISION_DISTANCE` to the right or the left. The gesture library's
 * `Swipeable` is not used, because it adds the velocity to the distance.
 */
export function SwipeToDecide({onDecide, children}) {
  const [offset] = useState(() => new Animated.Value(0));
  const [shownDecision, setShownDecision] = useState(null);
  const isSwipingRef = useRef(false);

  function resetPosition() {
    Animated.spring(offset, {
      toValue: 0,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    }).start(({finished}) => {
      if (finished) {
        isSwipingRef.current = false;
        setShownDecision(null);
      }
    });
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      isSwipingRef.current = true;
    })
    .onUpdate(({translationX}) => {
      offset.setValue(translationX);
      setShownDecision(getDecision(translationX));
    })
    .onEnd(({translationX}, isReleased) => {
      resetPosition();
      if (isReleased && Math.abs(translationX) >= DECISION_DISTANCE) {
        onDecide(getDecision(translationX));
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        {shownDecision && <SwipePanel {...PANELS[shownDecision]} />}
        <Animated.View style={{transform: [{translateX: offset}]}}>
          {children(() => isSwipingRef.current)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
