import styled from 'styled-components/native';
import {AppText} from './AppText';
import {TextAction} from './TextAction';

const Container = styled.View`
  z-index: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${({theme}) => theme.spacing.md}px;
  padding: 0 0 6px ${({theme}) => theme.spacing.xs}px;
`;

// Keeps the full touch target without making the heading taller.
const Action = styled(TextAction)`
  margin: -13px 0;
`;

/** The label above a group or a field. `action` is `{label, onPress}`. */
export function SectionHeading({title, action}) {
  return (
    <Container>
      <AppText variant="label">{title}</AppText>
      {action && <Action variant="status" {...action} />}
    </Container>
  );
}
