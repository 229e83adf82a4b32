import { useId, type ReactElement } from "react";
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { colours } from "@/theme/colours";
import { radius } from "@/theme/theme";

export const SHOT_HEIGHT = 190;

/** Each is drawn around x = 0. Skies are listed from the top down. */
const SCENERY = {
  peaks: {
    sky: [colours.primary, colours.accent, colours.label],
    drawing: (
      <>
        <Circle cx={18} cy={46} r={11} fill={colours.onPrimary} />
        <Path
          d="M-80 130l38-42 20 22 26-34 40 52 36-26v90h-160z"
          fill={colours.primary}
        />
        <Path
          d="M-80 160l46-34 40 30 34-22 40 28v30h-160z"
          fill={colours.surface}
        />
      </>
    ),
  },
  sea: {
    sky: [colours.danger, colours.video, colours.photo],
    drawing: (
      <>
        <Circle cy={108} r={36} fill={colours.onPrimary} opacity={0.25} />
        <Circle cy={108} r={26} fill={colours.onPrimary} />
        <Rect x={-80} y={120} width={160} height={70} fill={colours.primary} />
        <Path
          d="M-26 129h52M-16 140h38M-20 151h26M-2 162h14M-8 173h7"
          stroke={colours.photo}
          strokeWidth={4}
        />
        <Path
          d="M-62 132h24l-5 6h-15zM-51 130v-30l15 30zM-53 130v-20l-9 20z"
          fill={colours.surface}
        />
        <Path
          d="M14 44q6-5 10 2q5-6 11-1M-16 30q4-4 8 1q4-4 8 0"
          fill="none"
          stroke={colours.surface}
          strokeWidth={1.8}
        />
      </>
    ),
  },
  city: {
    sky: [colours.primary, colours.label, colours.video],
    drawing: (
      <>
        <Path
          d="M-60 190v-92h18v-26h20v44h14v-22h18v-38h20v50h30v84z"
          fill={colours.primary}
        />
        <Path
          d="M-60 190v-56h26v-24h24v38h18v-22h26v16h26v48z"
          fill={colours.surface}
        />
        <Path
          d="M-27 120h2m6 0h2m-10 10h2m6 10h2M15 136h2m8 0h2m-2 10h2m-12 10h2M-46 146h2m-2 12h2"
          stroke={colours.photo}
          strokeWidth={3}
        />
      </>
    ),
  },
};
export type Scenery = keyof typeof SCENERY;

interface HeroShotProps {
  x: number;
  width: number;
  scenery: Scenery;
}

export function HeroShot({ x, width, scenery }: HeroShotProps): ReactElement {
  const id = useId();
  const { sky, drawing } = SCENERY[scenery];
  const frame = { x: -width / 2, width, height: SHOT_HEIGHT };
  return (
    <G transform={`translate(${x + width / 2} 0)`}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={0.7}>
          {sky.map((colour, index) => (
            <Stop key={colour} offset={index / 2} stopColor={colour} />
          ))}
        </LinearGradient>
        <ClipPath id={`${id}frame`}>
          <Rect {...frame} rx={radius.card} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}frame)`}>
        <Rect {...frame} fill={`url(#${id}sky)`} />
        {drawing}
      </G>
    </G>
  );
}
