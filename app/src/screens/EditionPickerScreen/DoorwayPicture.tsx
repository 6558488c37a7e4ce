import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {colour} from '@/constant/theme';

/** A route that passes the stepped door and ends at the level one. */
export default function DoorwayPicture() {
  return (
    <View aria-hidden className="grow justify-center">
      <Svg width="100%" height={220} viewBox="0 0 320 220">
        <Rect
          x={20}
          y={10}
          width={280}
          height={140}
          rx={12}
          fill={colour.tint}
        />
        <Path
          d="M48 30h40v26H48zM109 30h40v26h-40zM171 30h40v26h-40zM232 30h40v26h-40z"
          fill={colour.white}
        />
        <Path d="M70 126V96a20 20 0 0 1 40 0v30z" fill={colour.white} />
        <Path d="M64 126h52v8h6v8h6v8H52v-8h6v-8h6z" fill={colour.hairline} />
        <Path d="M204 150v-48a26 26 0 0 1 52 0v48z" fill={colour.brand} />
        <Path
          d="m218 116 9 9 16-18"
          fill="none"
          stroke={colour.white}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M60 196h146a24 24 0 0 0 24-24v-12"
          fill="none"
          stroke={colour.brand}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray="0.1 13"
        />
        <Circle cx={40} cy={196} r={17} fill={colour.tint} />
        <Circle cx={40} cy={196} r={9} fill={colour.brand} />
      </Svg>
    </View>
  );
}
