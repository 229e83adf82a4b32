import { useId, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { seededRandom } from "@/mix/math";
import { colours } from "@/theme/colours";
import { COLUMN_WIDTH, space } from "@/theme/theme";
import { HeroShot, SHOT_HEIGHT, type Scenery } from "./HeroShot";

const BEAT = 52;
const BARS_PER_BEAT = 8;
const WAVE_MIDDLE = SHOT_HEIGHT + 44;
const WAVE_REACH = 28;
const PLAYHEAD_BEAT = 4.55;
const GAP = 5;

/** First beat, length in beats, scenery. They run on past both edges. */
const SHOTS: [number, number, Scenery][] = [
  [-6, 2, "peaks"],
  [-4, 2, "sea"],
  [-2, 2, "city"],
  [0, 2, "peaks"],
  [2, 3, "sea"],
  [5, 2, "city"],
  [7, 2, "peaks"],
  [9, 2, "sea"],
  [11, 2, "city"],
];

/** Strokes that leap on each beat and die away before the next. */
function waveform(fromBeat: number, toBeat: number): string {
  const random = seededRandom(7);
  const first = Math.ceil(fromBeat * BARS_PER_BEAT);
  const count = Math.ceil(toBeat * BARS_PER_BEAT) - first;
  return Array.from({ length: count }, (_, index) => {
    const beat = (first + index) / BARS_PER_BEAT;
    const loudness = Math.exp(-3.5 * (beat - Math.floor(beat)));
    const reach = WAVE_REACH * (0.8 * loudness + 0.2 * random());
    return `M${beat * BEAT} ${WAVE_MIDDLE - reach}v${2 * reach}`;
  }).join("");
}

const PLAYED = waveform(-6, PLAYHEAD_BEAT);
const TO_COME = waveform(PLAYHEAD_BEAT, 13);
const PLAYHEAD = `M${PLAYHEAD_BEAT * BEAT} -12V${WAVE_MIDDLE + WAVE_REACH + 6}`;

/** What the app does, as a picture: shots that change on a song's beats. */
export function Hero(): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.hero}>
      <Svg
        viewBox={`${1.2 * BEAT} -36 ${4.6 * BEAT} 330`}
        style={styles.drawing}
        width="100%"
        height="100%"
      >
        <G transform={`rotate(-6 ${3.5 * BEAT} 130)`} strokeLinecap="round">
          {SHOTS.map(([beat, beats, scenery]) => (
            <HeroShot
              key={beat}
              x={beat * BEAT + GAP / 2}
              width={beats * BEAT - GAP}
              scenery={scenery}
            />
          ))}
          <Path d={PLAYED} stroke={colours.accent} strokeWidth={3.5} />
          <Path d={TO_COME} stroke={colours.raised[3]} strokeWidth={3.5} />
          <Path d={PLAYHEAD} stroke={colours.onPrimary} strokeWidth={2.5} />
        </G>
      </Svg>
      {width > COLUMN_WIDTH && <FadedEdges />}
    </View>
  );
}

/** Where the window goes on past the column, the shots must not just stop. */
function FadedEdges(): ReactElement {
  const id = useId();
  return (
    <Svg style={styles.drawing} width="100%" height="100%">
      <Defs>
        <LinearGradient id={id}>
          {[0, 0.14, 0.86, 1].map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colours.background}
              stopOpacity={Number.isInteger(offset) ? 1 : 0}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 170,
    marginHorizontal: -space.lg,
    marginTop: -space.lg,
    overflow: "hidden",
  },
  drawing: { position: "absolute" },
});
