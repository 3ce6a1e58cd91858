import { THEME_COLORS } from '@/tamagui.config';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** Illustrations keep their colors in both themes, as photos do. */
const INK = {
  ...THEME_COLORS.light,
  sky: '#FBE3B8',
  sun: '#F6A94A',
  wall: '#E9825B',
  shade: '#B9523F',
  sea: '#5CC8CF',
  night: '#073B40',
  paper: '#FFF8EA',
  leaf: '#8DB863',
};

function Scene({ background, children }: { background: string; children: ReactNode }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 320" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={320} fill={background} />
      {children}
    </Svg>
  );
}

function Pin({ x, y, color, scale = 1 }: { x: number; y: number; color: string; scale?: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0C-10-13-17-21-17-31a17 17 0 0 1 34 0C17-21 10-13 0 0Z"
        fill={color}
        stroke={INK.white}
        strokeWidth={3}
      />
      <Circle cy={-31} r={6} fill={INK.white} />
    </G>
  );
}

export function LaneIllustration(): ReactNode {
  return (
    <Scene background={INK.sky}>
      <Circle cx={184} cy={150} r={30} fill={INK.sun} />
      <Rect y={164} width={320} height={60} fill={INK.sea} />
      <Path d="M166 176h38M174 187h22" stroke={INK.paper} strokeWidth={3} strokeLinecap="round" />
      <Rect y={212} width={320} height={108} fill={INK.paper} />
      <Path d="M110 232h100M96 256h128M78 286h164" stroke={INK.sky} strokeWidth={7} strokeLinecap="round" />
      <Path d="M0 0h320v320h-36l-62-108v-84a62 62 0 0 0-124 0v84L36 320H0Z" fill={INK.wall} />
      <Path d="M0 0h20l46 40v228l-30 52H0ZM320 0h-20l-46 40v228l30 52h36Z" fill={INK.shade} />
      <Path d="M18 76l28 14v50l-28-6ZM302 150l-30 6v142l12 22h18Z" fill={INK.night} />
      <Circle cx={248} cy={34} r={30} fill={INK.nature} />
      <Circle cx={212} cy={22} r={24} fill={INK.leaf} />
      <Circle cx={256} cy={76} r={18} fill={INK.leaf} />
      <Circle cx={74} cy={246} r={18} fill={INK.nature} />
      <Path d="M59 260h30l-5 26H64Z" fill={INK.night} />
      <Pin x={144} y={226} color={INK.accent} scale={1.2} />
    </Scene>
  );
}

export function OfflineIllustration(): ReactNode {
  return (
    <Scene background={INK.night}>
      <Circle cx={262} cy={52} r={20} fill={INK.sky} />
      <Circle cx={271} cy={46} r={18} fill={INK.night} />
      <Path
        d="M40 50h.1M92 30h.1M150 56h.1M204 26h.1M24 112h.1"
        stroke={INK.sky}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M0 210l70-84 62 60 84-74 104 108v100H0Z" fill={INK.accent} />
      <Path d="M46 130l76-18 76 18 76-18v146l-76 18-76-18-76 18Z" fill={INK.paper} />
      <Path d="M122 112l76 18v146l-76-18Z" fill={INK.sky} />
      <Path d="M198 276v-30c30-34 50-6 76-36v48Z" fill={INK.sea} />
      <Circle cx={80} cy={158} r={18} fill={INK.leaf} />
      <Path
        d="M84 236c40 8 40-40 76-36s50 0 74-34"
        stroke={INK.accent}
        strokeWidth={4}
        strokeDasharray="1 9"
        strokeLinecap="round"
        fill="none"
      />
      <Pin x={84} y={236} color={INK.cafe_bar} scale={0.8} />
      <Pin x={160} y={200} color={INK.corner} />
      <Pin x={234} y={166} color={INK.nature} scale={0.8} />
    </Scene>
  );
}

export function SharingIllustration(): ReactNode {
  return (
    <Scene background={INK.sea}>
      <Circle cx={160} cy={166} r={128} fill={INK.paper} opacity={0.35} />
      <G transform="rotate(-11 110 160)">
        <Rect x={40} y={80} width={136} height={160} rx={10} fill={INK.paper} />
        <Rect x={50} y={90} width={116} height={104} rx={5} fill={INK.sky} />
        <Circle cx={84} cy={122} r={14} fill={INK.sun} />
        <Path d="M50 194v-22l32-30 26 22 24-34 34 42v22Z" fill={INK.nature} />
        <Path d="M56 210h70M56 224h44" stroke={INK.sun} strokeWidth={6} strokeLinecap="round" />
      </G>
      <G transform="rotate(8 210 180)">
        <Rect x={142} y={100} width={136} height={160} rx={10} fill={INK.white} />
        <Rect x={152} y={110} width={116} height={104} rx={5} fill={INK.wall} />
        <Path d="M170 214v-50a18 18 0 0 1 36 0v50Z" fill={INK.night} />
        <Rect x={220} y={156} width={34} height={32} fill={INK.sky} />
        <Path d="M214 158l6-16h34l6 16Z" fill={INK.accent} />
        <Path d="M158 230h84M158 244h52" stroke={INK.accent} strokeWidth={6} strokeLinecap="round" />
      </G>
      <Pin x={226} y={112} color={INK.corner} scale={1.2} />
    </Scene>
  );
}

export function LocationIllustration(): ReactNode {
  return (
    <Scene background={INK.sky}>
      <Path d="M0 0h104l-14 108-90-12Z" fill={INK.leaf} />
      <Path d="M0 96l320 44M0 206l320 44M104 0L62 320M236 0l-42 320" stroke={INK.paper} strokeWidth={16} />
      <Path d="M130 320c40-50 110-20 190-110v110Z" fill={INK.sea} />
      <Circle cx={156} cy={168} r={104} fill={INK.accent} opacity={0.12} />
      <Circle cx={156} cy={168} r={54} fill={INK.accent} opacity={0.16} />
      <Circle cx={156} cy={168} r={13} fill={INK.position} stroke={INK.white} strokeWidth={4} />
      <Pin x={88} y={128} color={INK.nature} />
      <Pin x={226} y={134} color={INK.cafe_bar} />
      <Pin x={116} y={256} color={INK.story_spot} />
    </Scene>
  );
}
