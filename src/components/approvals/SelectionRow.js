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

const CheckboxSpacer = styled.View`
  width: ${({theme}) => theme.sizes.control}px;
`;

/** A checkbox for the queue's `items`, named `label`, beside the row in `children`. Without `hasCheckbox` the row is only indented. */
export function SelectionRow({
  label,
  items,
  isSelected,
  onToggle,
  hasCheckbox = true,
  children,
}) {
  const checkedState =
    items.every(isSelected) || (items.some(isSelected) && 'mixed');
  return (
    <Container>
      {hasCheckbox ? (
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
      ) : (
        <CheckboxSpacer />
      )}
      {children}
    </Container>
  );
}
