import {Pressable} from 'react-native';
import {useTheme} from 'styled-components/native';

/** A button that is large enough for a thumb and shows that it is pressed. */
export function PressTarget({style, pressedColor, ...pressableProps}) {
  const {colors, sizes} = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        {minHeight: sizes.touchTarget},
        style,
        pressed && {backgroundColor: pressedColor ?? colors.pressed},
      ]}
    />
  );
}
