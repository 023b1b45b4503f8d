import styled from 'styled-components/native';

export const Card = styled.View`
  overflow: hidden;
  border: 1px solid ${({theme}) => theme.colors.border};
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme}) => theme.colors.surface};
`;
