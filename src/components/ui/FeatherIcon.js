import {Feather} from '@react-native-vector-icons/feather/static';
import {useTheme} from 'styled-components/native';

/** A decorative icon; `color` is a colour token or a tone. */
export function FeatherIcon({name, size = 18, color = 'secondary'}) {
  const {colors, tones} = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? tones[color].text}
    />
  );
}
