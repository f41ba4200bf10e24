import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

export function Logo({size = 34}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={colors.accent}
        d="M32 3C18.7 3 8 13.5 8 26.5 8 43 27 58 30.2 60.4a3 3 0 0 0 3.6 0C37 58 56 43 56 26.5 56 13.5 45.3 3 32 3Z"
      />
      <Path
        fill={colors.navy}
        d="M32 12c1.4 9 5 13 14 14.5C37 28 33.4 32 32 41c-1.4-9-5-13-14-14.5C27 25 30.6 21 32 12Z"
      />
    </Svg>
  );
}
