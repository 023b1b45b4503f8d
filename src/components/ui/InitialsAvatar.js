import styled from 'styled-components/native';
import {AppText} from './AppText';

const TONES = ['accent', 'info', 'success', 'holiday'];

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  background-color: ${({theme, $tone}) => theme.tones[$tone].tint};
`;

function getInitials(name) {
  const [first, ...others] = name.split(/\s+/).map(word => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function InitialsAvatar({name, size = 36}) {
  const tone = TONES[(name.codePointAt(0) + name.length) % TONES.length];
  return (
    <Circle aria-hidden $size={size} $tone={tone}>
      <AppText
        variant={size > 48 ? 'number' : 'label'}
        color={tone}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
