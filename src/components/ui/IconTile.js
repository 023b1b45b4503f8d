import styled from 'styled-components/native';
import {FeatherIcon} from './FeatherIcon';

const Container = styled.View`
  align-items: center;
  justify-content: center;
  width: 34px;
  height: 34px;
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme, $tone}) => theme.tones[$tone].tint};
`;

export function IconTile({icon, tone = 'neutral'}) {
  return (
    <Container $tone={tone}>
      <FeatherIcon name={icon} color={tone} />
    </Container>
  );
}
