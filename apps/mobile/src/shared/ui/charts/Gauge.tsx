import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../components/Text';
import { palette, type PaletteColour } from '../theme';

const SWEEP_DEGREES = 230;
const STROKE = 18;
const WIDTH = 184;
const HEIGHT = 138;
const CENTRE = WIDTH / 2;
const RADIUS = CENTRE - STROKE / 2;
const ROUND = 2 * Math.PI * RADIUS;

function Arc({ fraction, tone }: { fraction: number; tone: PaletteColour }) {
  return (
    <Circle
      cx={CENTRE}
      cy={CENTRE}
      r={RADIUS}
      fill="none"
      stroke={palette[tone]}
      strokeWidth={STROKE}
      strokeLinecap="round"
      strokeDasharray={[(fraction * ROUND * SWEEP_DEGREES) / 360, ROUND]}
      // A circle's stroke starts at three o'clock; this centres the arc on twelve.
      transform={`rotate(${-90 - SWEEP_DEGREES / 2} ${CENTRE} ${CENTRE})`}
    />
  );
}

interface GaugeProps {
  /** From 0 to 1. */
  fraction: number;
  figure: string;
  /** One short word under the figure. */
  word: string;
  /** Spoken, not drawn. */
  label: string;
  tone: PaletteColour;
}

export function Gauge({ fraction, figure, word, label, tone }: GaugeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center"
      style={{ width: WIDTH, height: HEIGHT }}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        <Arc fraction={1} tone="tint-strong" />
        {fraction > 0 && <Arc fraction={fraction} tone={tone} />}
      </Svg>
      <View className="absolute inset-x-0 top-14 items-center">
        <Text variant="hero" tone="navy">
          {figure}
        </Text>
        <Text variant="label" tone="muted">
          {word}
        </Text>
      </View>
    </View>
  );
}
