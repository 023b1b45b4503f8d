import styled from 'styled-components/native';
import {AppText} from './AppText';

/** The hint or error under a group or a field. */
export const Footnote = styled(AppText).attrs({variant: 'detail'})`
  padding: 6px ${({theme}) => theme.spacing.xs}px 0;
`;
