import styled from 'styled-components/native';

export const Hairline = styled.View`
  height: 1px;
  background-color: ${({theme}) => theme.colors.border};
`;
