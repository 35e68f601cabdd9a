import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../theme';

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G stroke={palette.ink} strokeWidth={4} strokeLinejoin="round">
          <Circle cx={50} cy={19} r={13} fill={palette.yellow} />
          <Path d="M50 13v12" />
          <Path d="M29 38h42l-5 32H34z" fill={palette.orange} />
          <Path
            d="M24 29h52v10H24zM17 80h9v16h-9zM74 80h9v16h-9zM6 70h88v11H6z"
            fill={palette.paper}
          />
        </G>
      </Svg>
    </View>
  );
}
