import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PIGEON } from '../../../../assets/pigeon.mjs';
import { paper } from '../../../theme/theme';
import { PAGE } from '../pdf/openPdf';

const { width: WIDTH, height: HEIGHT } = PAGE;

const around = (count, draw) =>
  Array.from({ length: count }, (_, step) => draw(step, step / count));

const PLEATS = `M${around(72, (step, turn) => {
  const reach = step % 2 ? 44 : 50;
  return `${reach * Math.sin(turn * 2 * Math.PI)},${reach * Math.cos(turn * 2 * Math.PI)}`;
}).join(' L')} Z`;

const RIBBON = 'M4,20 L28,12 L52,72 L35,68 L26,83 Z';
const LEAF = 'M0,0 C4,-5 12,-5 19,0 C12,5 4,5 0,0 Z';
const CORNER = 'M0,46 L0,14 A14,14 0 0 0 14,0 L46,0 M6,64 L6,19 A20,20 0 0 0 19,6 L64,6';

const CORNERS = [
  `translate(42 42)`,
  `translate(${WIDTH - 42} 42) scale(-1 1)`,
  `translate(42 ${HEIGHT - 42}) scale(1 -1)`,
  `translate(${WIDTH - 42} ${HEIGHT - 42}) scale(-1 -1)`,
];

const Frame = ({ inset, ...stroke }) => (
  <Rect
    x={inset}
    y={inset}
    width={WIDTH - 2 * inset}
    height={HEIGHT - 2 * inset}
    fill="none"
    {...stroke}
  />
);

const Laurel = () =>
  around(7, (step) => (
    <G key={step} transform={`rotate(${42 - step * 14}) translate(65 0)`} fill={paper.gold}>
      <Path d={LEAF} transform="rotate(-58) scale(0.85)" />
      <Path d={LEAF} transform="rotate(-122) scale(0.7)" />
    </G>
  ));

/** The border and the rosette, whose ribbons are the category's colour. Printers trim 5 mm. */
export const CertificateArt = ({ width, height, colour }) => (
  <Svg
    width={width}
    height={height}
    viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    style={StyleSheet.absoluteFill}
  >
    <Frame inset={24} stroke={paper.ink} strokeWidth={4} />
    <Frame inset={32} stroke={paper.gold} strokeWidth={1.5} />
    {CORNERS.map((transform) => (
      <G key={transform} transform={transform}>
        <Path d={CORNER} fill="none" stroke={paper.gold} />
        <Circle cx={2} cy={2} r={4} fill={paper.gold} />
      </G>
    ))}
    <G transform={`translate(${WIDTH / 2} 116)`}>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d={RIBBON} fill={colour} stroke={paper.ink} strokeWidth={0.8} />
          <Laurel />
        </G>
      ))}
      <Path d={PLEATS} fill={paper.gold} />
      <Circle r={39} fill={paper.ink} />
      <Circle r={35.5} fill="none" stroke={paper.gold} />
      <Path
        d={PIGEON}
        fill={paper.ground}
        fillRule="evenodd"
        transform="scale(0.88) translate(-53 -54)"
      />
    </G>
  </Svg>
);
