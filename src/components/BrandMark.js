import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

export function BrandMark({size}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width="64" height="64" rx="15" fill={colors.button} />
      <Path
        d="M20 19v26M28 19v26M36 19v26M44 19v26M14 40l36-16"
        stroke={colors.onButton}
        strokeWidth="4"
        strokeLinecap="round"
      />
    </Svg>
  );
}
