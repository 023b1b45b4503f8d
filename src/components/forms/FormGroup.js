import styled from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';

const Heading = styled.View`
  padding: ${({theme}) => `${theme.spacing.sm}px ${theme.spacing.xs}px 0`};
`;

/** A titled part of a long form. */
export function FormGroup({title, description, children}) {
  return (
    <Stack gap="lg">
      <Heading>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="detail">{description}</AppText>
      </Heading>
      {children}
    </Stack>
  );
}
