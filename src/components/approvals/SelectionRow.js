import styled from 'styled-components/native';
import {FeatherIcon} from '../ui/FeatherIcon';
import {PressTarget} from '../ui/PressTarget';

const ICONS = {true: 'check-square', mixed: 'minus-square', false: 'square'};

/** The style of the `ListRow` inside a `SelectionRow`. */
export const SELECTION_CONTENT_STYLE = {flex: 1, paddingLeft: 0};

const Container = styled.View`
  flex-direction: row;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Checkbox = styled(PressTarget)`
  align-items: center;
  justify-content: center;
  width: ${({theme}) => theme.sizes.control}px;
`;

/** A checkbox for the queue's `items`, named `label`, beside the row in `children`. */
export function SelectionRow({label, items, isSelected, onToggle, children}) {
  const checkedState =
    items.every(isSelected) || (items.some(isSelected) && 'mixed');
  return (
    <Container>
      <Checkbox
        role="checkbox"
        aria-label={label}
        aria-checked={checkedState}
        onPress={() => onToggle(items)}>
        <FeatherIcon
          name={ICONS[checkedState]}
          size={20}
          color={checkedState ? 'accent' : 'tertiary'}
        />
      </Checkbox>
      {children}
    </Container>
  );
}
