import {Circle, G, Path, Rect} from 'react-native-svg';

// Drawn on a 200 × 150 canvas. Shapes inherit a 3-point outline and no fill.

const CLOUD_PATH =
  'M66 104a22 22 0 0 1-2-43.9 33 33 0 0 1 63.5-7.6A26 26 0 0 1 134 104z';

const GLYPH_PATHS = {
  plus: 'M0-7V7M-7 0H7',
  check: 'M-7 0l5 5 9-10',
  pause: 'M-4-6V6M4-6V6',
};

const Badge = ({x, y, fill, stroke, glyph}) => (
  <G transform={`translate(${x} ${y})`}>
    <Circle r={17} fill={fill} stroke="none" />
    <Path d={GLYPH_PATHS[glyph]} stroke={stroke} />
  </G>
);

const Pin = ({x, y, scale = 1, fill, white}) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`} stroke="none">
    <Path
      d="M0 0c-8-9-15-17-15-26a15 15 0 0 1 30 0C15-17 8-9 0 0z"
      fill={fill}
    />
    <Circle cy={-26} r={6} fill={white} />
  </G>
);

const Person = ({x, y, scale = 1, fill}) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
    <Circle cy={-48} r={14} />
    <Path d="M-26 0v-6a22 22 0 0 1 22-22h8A22 22 0 0 1 26-6v6z" />
  </G>
);

export const drawings = {
  jobs: ({paper, muted, blue, primary, white}) => (
    <>
      <Rect x={62} y={28} width={76} height={98} rx={10} fill={paper} />
      <Rect x={84} y={20} width={32} height={16} rx={6} fill={blue} />
      <Path d="M75 57l4 4 7-8M75 79l4 4 7-8" />
      <Circle cx={80} cy={101} r={5} stroke={muted} />
      <Path d="M96 58h28M96 80h22M96 101h14" stroke={muted} strokeWidth={5} />
      <Badge x={138} y={114} fill={primary} stroke={white} glyph="plus" />
    </>
  ),
  customers: ({paper, muted, blue, primary, white}) => (
    <>
      <Rect
        x={56}
        y={32}
        width={96}
        height={60}
        rx={10}
        fill={blue}
        stroke="none"
        opacity={0.5}
      />
      <Rect x={44} y={44} width={104} height={70} rx={10} fill={paper} />
      <Circle cx={74} cy={70} r={9} fill={blue} />
      <Path d="M58 99a16 13 0 0 1 32 0z" fill={blue} />
      <Path d="M104 68h30M104 82h22" stroke={muted} strokeWidth={5} />
      <Badge x={146} y={110} fill={primary} stroke={white} glyph="plus" />
    </>
  ),
  staff: ({paper, blue, primary, white}) => (
    <>
      <Person x={64} y={104} scale={0.8} fill={paper} />
      <Person x={136} y={104} scale={0.8} fill={paper} />
      <Person x={100} y={114} scale={1.15} fill={blue} />
      <Badge x={134} y={114} fill={primary} stroke={white} glyph="plus" />
    </>
  ),
  map: ({paper, tint, muted, orange, white}) => (
    <>
      <Path d="M46 54l36-10 36 10 36-10v68l-36 10-36-10-36 10z" fill={paper} />
      <Path d="M82 44l36 10v68l-36-10z" fill={tint} />
      <Path
        d="M58 104c10-22 26-2 42-16s26 8 42-14"
        stroke={muted}
        strokeDasharray="1 7"
        strokeWidth={4}
      />
      <Pin x={102} y={76} scale={1.3} fill={orange} white={white} />
    </>
  ),
  history: ({paper, muted, blue}) => (
    <>
      <Rect x={50} y={32} width={88} height={84} rx={10} fill={paper} />
      <Path
        d="M50 54V42a10 10 0 0 1 10-10h68a10 10 0 0 1 10 10v12z"
        fill={blue}
      />
      <Path d="M72 24v14M116 24v14" />
      <Path
        d="M66 70h6M90 70h6M114 70h6M66 86h6M90 86h6M66 102h6M90 102h6"
        stroke={muted}
        strokeWidth={6}
      />
      <Circle cx={136} cy={106} r={22} fill={paper} />
      <Path d="M136 94v12l8 6" />
    </>
  ),
  uploads: ({paper, green, ink}) => (
    <>
      <Path d={CLOUD_PATH} fill={paper} />
      <Path d="M98 90V60M86 71l12-12 12 12" strokeWidth={4} />
      <Badge x={138} y={104} fill={green} stroke={ink} glyph="check" />
    </>
  ),
  review: ({paper, green, ink}) => (
    <>
      <Path
        d="M100 22l42 15v34c0 27-17 47-42 57-25-10-42-30-42-57V37z"
        fill={paper}
      />
      <Circle cx={100} cy={72} r={24} fill={green} stroke="none" />
      <Path d="M89 72l8 8 14-16" stroke={ink} strokeWidth={4} />
    </>
  ),
  search: ({paper, muted, tint, blue}) => (
    <>
      <Rect x={54} y={26} width={72} height={92} rx={10} fill={paper} />
      <Path d="M68 46h42M68 62h22M68 78h14" stroke={muted} strokeWidth={5} />
      <Path d="M138 104l18 18" strokeWidth={8} />
      <Circle cx={120} cy={86} r={25} fill={tint} />
      <Path d="M106 84a14 14 0 0 1 12-12" stroke={blue} />
    </>
  ),
  offline: ({paper, yellow, ink}) => (
    <>
      <Path d={CLOUD_PATH} fill={paper} />
      <Path d="M60 118L140 26" stroke={paper} strokeWidth={11} />
      <Path d="M60 118L140 26" strokeWidth={4} />
      <Badge x={138} y={104} fill={yellow} stroke={ink} glyph="pause" />
    </>
  ),
  error: ({paper, orange, blue}) => (
    <>
      <Path d="M93 30a7 7 0 0 1 14 0l25 82H68z" fill={orange} />
      <Path
        d="M85.7 54h28.6l5.5 18H80.2zM75.3 88h49.4l3.1 10H72.2z"
        fill={paper}
      />
      <Rect x={54} y={112} width={92} height={11} rx={5} fill={blue} />
    </>
  ),
  camera: ({paper, blue, yellow, white}) => (
    <>
      <Path
        d="M58 46h18l8-13h32l8 13h18a10 10 0 0 1 10 10v50a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10V56a10 10 0 0 1 10-10z"
        fill={paper}
      />
      <Circle cx={100} cy={80} r={23} fill={blue} />
      <Path d="M88 78a12 12 0 0 1 10-10" stroke={white} />
      <Circle cx={137} cy={61} r={5} fill={yellow} stroke="none" />
    </>
  ),
  location: ({paper, blue, primary, white}) => (
    <>
      <Rect x={70} y={22} width={60} height={106} rx={12} fill={paper} />
      <Path d="M92 32h16" />
      <Path d="M54 56a34 34 0 0 0 0 38M146 56a34 34 0 0 1 0 38" stroke={blue} />
      <Path d="M88 104h24" stroke={blue} strokeWidth={5} />
      <Pin x={100} y={96} scale={1.1} fill={primary} white={white} />
    </>
  ),
  lockedPlan: ({paper, blue, yellow, ink}) => (
    <>
      <Rect x={48} y={86} width={20} height={34} rx={5} fill={paper} />
      <Rect x={74} y={60} width={20} height={60} rx={5} fill={paper} />
      <Rect x={100} y={28} width={20} height={92} rx={5} fill={blue} />
      <Path d="M125 90v-9a12 12 0 0 1 24 0v9" strokeWidth={4} />
      <Rect x={114} y={89} width={46} height={37} rx={8} fill={yellow} />
      <Path d="M137 103v9" stroke={ink} strokeWidth={5} />
    </>
  ),
};
