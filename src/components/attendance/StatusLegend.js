import styled from 'styled-components/native';
import {StatusLabel} from '../ui/StatusLabel';

const Container = styled.View`
  flex-flow: row wrap;
  justify-content: space-evenly;
  gap: ${({theme}) => theme.spacing.xs}px;
  padding: 10px ${({theme}) => theme.spacing.xs}px;
`;

/** `items` are `{label, tone}`. */
export function StatusLegend({items}) {
  return (
    <Container>
      {items.map(({label, tone}) => (
        <StatusLabel key={label} variant="badge" label={label} tone={tone} />
      ))}
    </Container>
  );
}
