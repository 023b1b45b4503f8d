import {getFirstName} from '@tallyday/domain/common/format';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import styled, {ThemeProvider} from 'styled-components/native';
import {darkTheme} from '../../theme/tokens';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {AppText} from '../ui/AppText';
import {TextAction} from '../ui/TextAction';

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${({theme}) => theme.spacing.md}px;
  padding: 2px ${({theme}) => theme.spacing.lg}px;
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme}) => theme.colors.toast};
`;

export function UndoBar({request, onUndo}) {
  const {noun} = getRequestDescriptor(request.type);
  const message = `Approving ${getFirstName(request.employeeName)}'s ${noun.toLowerCase()}…`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, request.id]);

  // The bar is dark in both colour schemes.
  return (
    <Container>
      <ThemeProvider theme={darkTheme}>
        <AppText>{message}</AppText>
        <TextAction label="Undo" onPress={onUndo} />
      </ThemeProvider>
    </Container>
  );
}
