import styled from 'styled-components/native';
import {AppText} from './AppText';

const Container = styled.View`
  max-width: 100%;
  padding: 2px 7px;
  border-radius: ${({theme}) => theme.radii.sm}px;
  background-color: ${({theme, $tone}) => theme.tones[$tone].tint};
`;

export function Badge({label, tone = 'neutral'}) {
  return (
    <Container $tone={tone}>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </Container>
  );
}
