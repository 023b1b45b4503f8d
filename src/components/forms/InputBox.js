import styled, {css} from 'styled-components/native';

function getBorderColor({theme, $hasError, $isFocused}) {
  if ($hasError) {
    return theme.tones.danger.dot;
  }
  return $isFocused ? theme.tones.accent.dot : theme.colors.controlBorder;
}

export const inputBoxLayout = css`
  flex-direction: row;
  align-items: center;
  min-height: ${({theme}) => theme.sizes.control}px;
  border: 1px solid ${getBorderColor};
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme, $isReadOnly}) => ($isReadOnly ? theme.tones.neutral.tint : theme.colors.surface)};
`;

export const InputBox = styled.View`
  ${inputBoxLayout}
`;

/** The text of an input; the `InputBox` around it shows the focus. */
export const InputText = styled.TextInput.attrs(({theme}) => ({
  placeholderTextColor: theme.colors.tertiary,
}))`
  flex: 1;
  align-self: stretch;
  min-width: 0;
  padding: ${({theme}) => theme.spacing.md}px 14px;
  font-size: ${({theme}) => theme.typography.body.fontSize}px;
  color: ${({theme}) => theme.colors.text};
  outline-style: solid;
  outline-width: 0;
`;
