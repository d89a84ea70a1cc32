import { LOGO } from "@homeward/theme";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Defs>
        <LinearGradient id="ground" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={LOGO.ground[0]} />
          <Stop offset="1" stopColor={LOGO.ground[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={LOGO.size} height={LOGO.size} rx={11} fill="url(#ground)" />
      {LOGO.paths.map((path) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
