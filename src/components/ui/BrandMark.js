import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import mark from '../../assets/brandMark.json';

export function BrandMark({size}) {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Rect
        width={mark.size}
        height={mark.size}
        rx={mark.cornerRadius}
        fill={colors.button}
      />
      <Path
        d={mark.path}
        stroke={colors.onButton}
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
