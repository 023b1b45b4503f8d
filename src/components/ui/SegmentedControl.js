import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';

const Track = styled.View`
  overflow: hidden;
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme}) => theme.colors.track};
`;

// The border in the track's colour insets the fill and keeps the touch target.
const Segment = styled(PressTarget)`
  flex-grow: 1;
  justify-content: center;
  padding: 0 2px;
  border: 2px solid ${({theme}) => theme.colors.track};
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.surface : theme.colors.track)};
  min-width: ${({theme}) => theme.sizes.touchTarget}px;
`;

/** `options` are `{value, label}`. Scrolls sideways when they do not fit. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isDisabled,
}) {
  return (
    <Track role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{flexGrow: 1}}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Segment
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option.value)}
              $isSelected={isSelected}>
              <AppText
                variant={isSelected ? 'label' : 'status'}
                color={isSelected ? 'text' : 'secondary'}
                align="center">
                {option.label}
              </AppText>
            </Segment>
          );
        })}
      </ScrollView>
    </Track>
  );
}
