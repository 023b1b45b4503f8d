import styled from 'styled-components/native';
import {AppText} from './AppText';

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
`;

const Dot = styled.View`
  width: 7px;
  height: 7px;
  border-radius: 4px;
  background-color: ${({theme, $tone}) => theme.tones[$tone].dot};
`;

export function StatusLabel({label, tone = 'neutral', variant = 'status'}) {
  return (
    <Container>
      <Dot $tone={tone} />
      <AppText variant={variant} color={tone}>
        {label}
      </AppText>
    </Container>
  );
}
