import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';

/** `color` is a colour token or a tone. */
export function Spinner({color = 'accent', ...indicatorProps}) {
  const {colors, tones} = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors[color] ?? tones[color].text}
      {...indicatorProps}
    />
  );
}
