import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import { COLORS } from '@/theme/tokens';

/** Under water the scene is the same in both colour schemes. */
const { chart: SHALLOW, primary: DEEP, scrim: SILHOUETTE, onPrimary: LIGHT, accent: BUOY } = COLORS.light;
const GEAR = COLORS.dark.rating;

const SURFACE_PATH = 'M-30 128q24-13 48 0t48 0t48 0t48 0t48 0t48 0t48 0t48 0t48 0';
const WATER_PATH = `${SURFACE_PATH}V540H-30z`;
const FISH_PATH = 'M0 0q8-7 17-1l6-4-2 5 2 5-6-4q-9 6-17-1z';
const CORAL_PATH = 'M0 0v-46m0 32q-15-2-16-22m3 13q-11-1-13-9M0-22q14-1 15-20m-3 11q11 0 13-8M0-34q-7-4-8-16';

/** [x, y, scale] */
const FISH_POSITIONS = [
  [44, 318, 0.9],
  [74, 304, 0.7],
  [78, 332, 1],
  [108, 316, 0.75],
  [52, 348, 0.65],
  [112, 346, 0.8],
  [138, 331, 0.55],
  [86, 364, 0.6],
];

/** [x, y, radius] */
const BUBBLES = [
  [187, 226, 2.5],
  [181, 211, 4],
  [190, 194, 3],
  [182, 176, 5.5],
  [192, 155, 4],
  [262, 344, 2],
  [267, 331, 3.2],
  [260, 315, 2.4],
  [267, 298, 4.2],
];

/** A diver facing right, with the hips at the origin. */
function DiverFigure({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform} fill="none" stroke={SILHOUETTE} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-45-5q-15-11-31-18l-5 12q17 8 34 11zM-48 15q-18-2-35 0l2 13q17-2 33-7z" fill={GEAR} stroke={GEAR} />
      <Path d="M27-14 1-10" stroke={GEAR} strokeWidth={11} />
      <Path d="M32-15h4q-2 18 15 14" strokeWidth={2.4} />
      <Path d="M31-1 1 4" strokeWidth={17} />
      <Path d="M0 3-26 8M0 5-23 19" strokeWidth={12} />
      <Path d="M-26 9-47-3M-23 20-49 18" strokeWidth={8} />
      <Path d="m30 1 12 15 21-3" strokeWidth={6.5} />
      <Circle cx={46} cy={-8} r={8} fill={SILHOUETTE} />
      <Rect x={48} y={-13.5} width={8} height={7} rx={2.5} fill={LIGHT} strokeWidth={1.4} />
    </G>
  );
}

function Seabed(): ReactNode {
  return (
    <G fill={SILHOUETTE}>
      <Path d="M0 452q60-26 130-4t140-8 120-14v134H0z" opacity={0.22} />
      <G transform="translate(36 458) rotate(7)" opacity={0.42}>
        <Path d="M0-40q30 8 52 8v-16h14v-14h12v14h18v16h24v-40h3v12h12v3h-12v25h37l-12 48H26z" />
        {[34, 54, 74, 94, 114, 134].map((x) => (
          <Circle key={x} cx={x} cy={-20} r={2.6} fill={SHALLOW} />
        ))}
      </G>
      <Path d="M0 470q70-14 150 10t240-14v94H0z" opacity={0.7} />
      <G fill="none" strokeLinecap="round" strokeWidth={5}>
        <Path d={CORAL_PATH} transform="translate(338 481) scale(1.15)" stroke={BUOY} />
        <Path d={CORAL_PATH} transform="translate(296 488) scale(-.62 .62)" stroke={GEAR} />
        <Path d="M378 471q-9-18 0-34t-2-34M14 468q9-16 0-32t3-34M26 466q7-12 1-22t3-20" stroke={SHALLOW} />
      </G>
    </G>
  );
}

/** Two divers descend a shotline to a wreck. Fills its parent and is cropped at the bottom on a short screen. */
export function WelcomeIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg
      viewBox="0 0 390 540"
      preserveAspectRatio="xMidYMin slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="water" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SHALLOW} />
          <Stop offset="0.7" stopColor={DEEP} />
        </LinearGradient>
        <LinearGradient id="rays" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={LIGHT} stopOpacity={0.24} />
          <Stop offset="1" stopColor={LIGHT} stopOpacity={0} />
        </LinearGradient>
        <ClipPath id="underwater">
          <Path d={WATER_PATH} />
        </ClipPath>
      </Defs>
      <Rect width={390} height={150} fill={colors.primaryContainer} />
      <Circle cx={330} cy={112} r={46} fill={GEAR} opacity={0.2} />
      <Circle cx={330} cy={112} r={30} fill={GEAR} />
      <Path d="M66 110V88h34l12 22z" fill={LIGHT} />
      <Path d="M72 94h10v9H72zm15 0h10l5 9H87z" fill={SHALLOW} />
      <Path d="M60 84h44v5H60zM36 110l110-3-20 30H44z" fill={colors.primaryText} />
      <Path d={WATER_PATH} fill="url(#water)" />
      <Path
        d="M320 116h38L250 440h-96zM370 116h20v60l-40 254h-50zM274 116h28L110 410H56z"
        clipPath="url(#underwater)"
        fill="url(#rays)"
      />
      <Path d={SURFACE_PATH} fill="none" stroke={LIGHT} strokeWidth={3} opacity={0.75} />
      <Path
        d="M-7-19l2 6h10l2-6 4 7q24-1 40 20Q24 4 6 22L1 24 0 58-1 24l-5-2Q-24 4-51 8q16-21 40-20z"
        transform="translate(326 214) rotate(-48) scale(.85)"
        fill={SILHOUETTE}
        opacity={0.25}
      />
      <Seabed />
      <Path d="M228 82v390" stroke={LIGHT} strokeWidth={3} />
      <Path d="M219 470h18l6 21h-30z" fill={LIGHT} stroke={LIGHT} strokeWidth={3} strokeLinejoin="round" />
      <Path d="M229 70h26v18h-26z" fill={BUOY} />
      <Path d="M229 70h4l22 15v3h-4l-22-15z" fill={LIGHT} />
      <Path d="M228 69v40" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={228} cy={119} r={18} fill={BUOY} />
      <Path
        d="M217 116a12 12 0 0 1 9-8"
        fill="none"
        stroke={LIGHT}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.6}
      />
      {FISH_POSITIONS.map(([x, y, scale], index) => (
        <Path
          key={index}
          d={FISH_PATH}
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill={LIGHT}
          opacity={0.55}
        />
      ))}
      {BUBBLES.map(([x, y, radius], index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={LIGHT} fillOpacity={0.2} stroke={LIGHT} opacity={0.8} />
      ))}
      <DiverFigure transform="translate(128 234) rotate(17) scale(1.1)" />
      <DiverFigure transform="translate(302 350) rotate(-24) scale(-.8 .8)" />
    </Svg>
  );
}
