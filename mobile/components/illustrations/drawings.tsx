import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '@/constants/theme';

import { FaceFigure } from './Face';
import { Paper, Sparkle, Sprig, Stroke } from './shapes';

/** Each drawing fits a 240 × 180 box. */
export const drawings = {
  journal: (
    <>
      <G transform="translate(14 32) rotate(-8)">
        <Paper width={108} height={128} />
        <Rect x={7} y={7} width={94} height={113} rx={9} fill={palette.sand} />
        <G transform="translate(7 8.5) scale(0.5875)">
          <FaceFigure skinTone="light" hairStyle="long" hairColor="auburn" />
        </G>
      </G>
      <G transform="translate(118 24) rotate(7)">
        <Paper width={112} height={133} />
        <Rect x={7} y={7} width={98} height={118} rx={9} fill={palette.mint} />
        <G transform="translate(7 8.7) scale(0.6125)">
          <FaceFigure skinTone="tan" hairStyle="curls" hairColor="black" />
        </G>
      </G>
    </>
  ),
  hours: (
    <>
      <Sprig transform="translate(56 146) rotate(-24)" />
      <Paper x={52} y={36} width={140} height={100} />
      <Stroke d="M72 60h62" color={palette.green} width={8} />
      <Stroke d="M72 80h98M72 96h58M72 112h36" />
      <Path d="M154 130l-8 34 13-5 8 10 5-36zM180 130l9 33-13-4-9 10-4-36z" fill={palette.clay} />
      <Circle cx={167} cy={120} r={22} fill={palette.gold} />
      <Stroke d="M158 120l7 7 12-13" color={palette.forest} width={4} />
      <Sparkle x={204} y={34} />
    </>
  ),
  routine: (
    <>
      <Sprig transform="translate(180 146) rotate(18)" />
      <Path d="M46 56h46l-8 78H54z" fill={palette.peach} />
      <Rect x={44} y={50} width={50} height={8} rx={3} fill={palette.clay} />
      <Rect x={54} y={133} width={30} height={19} rx={4} fill={palette.clay} />
      <Stroke d="M59 88q5-5 10 0t10 0M59 98q5-5 10 0t10 0" color={palette.white} width={3} />
      <Rect x={113} y={30} width={16} height={36} rx={8} fill={palette.sage} />
      <Rect x={108} y={58} width={26} height={20} rx={4} fill={palette.ochre} />
      <Rect x={97} y={74} width={48} height={78} rx={13} fill={palette.green} />
      <Rect x={105} y={96} width={32} height={38} rx={6} fill={palette.cream} />
      <Path d="M121 104c5 7 7 10 7 14a7 7 0 0 1-14 0c0-4 2-7 7-14z" fill={palette.sky} />
      <Paper x={151} y={120} width={50} height={32} rx={9} />
      <Rect x={149} y={110} width={54} height={15} rx={5} fill={palette.teal} />
      <Sparkle x={162} y={46} />
    </>
  ),
  offline: (
    <>
      <Circle cx={166} cy={58} r={24} fill={palette.gold} />
      <Path
        d="M74 130a29 29 0 0 1-3-58 42 42 0 0 1 80-2 30 30 0 1 1 14 60z"
        fill={palette.white}
        stroke={palette.sand}
        strokeWidth={1.5}
      />
      <Stroke d="M91 88q25-22 50 0M102 101q14-12 28 0M116 113v0.1" color={palette.sage} width={7} />
      <Stroke d="M96 68l42 48" color={palette.clay} width={5} />
      <Stroke d="M80 150q10-8 20 0t20 0 20 0 20 0" color={palette.sage} width={5} />
    </>
  ),
  search: (
    <>
      <Stroke d="M148 118l34 34" color={palette.clay} width={15} />
      <Circle cx={112} cy={82} r={48} fill={palette.white} stroke={palette.green} strokeWidth={9} />
      <Sprig transform="translate(107 114) rotate(8) scale(0.9)" />
      <Sparkle x={186} y={52} />
      <Circle cx={50} cy={126} r={6} fill={palette.peach} />
    </>
  ),
  error: (
    <>
      <Path d="M126 150c0-8 20-10 38-10s44 3 44 10-22 9-42 9-40-2-40-9z" fill={palette.peach} />
      <G transform="rotate(102 104 90)">
        <Rect x={92} y={28} width={24} height={26} rx={4} fill={palette.ochre} />
        <Rect x={74} y={48} width={60} height={96} rx={16} fill={palette.green} />
        <Rect x={83} y={72} width={42} height={50} rx={7} fill={palette.cream} />
      </G>
      <Stroke d="M99 78l-2.5 12M94.5 100v0.1" color={palette.clay} />
      <Path d="M173 110c5 7 7 10 7 14a7 7 0 0 1-14 0c0-4 2-7 7-14z" fill={palette.peach} />
      <Stroke d="M170 62l8-12M184 76l13-5" color={palette.ochre} width={4} />
    </>
  ),
  insights: (
    <>
      <Paper x={44} y={40} width={148} height={110} />
      <Stroke d="M68 130v-16M118 130v-22" color={palette.sage} width={14} />
      <Stroke d="M93 130v-28M143 130v-36M168 130v-48" color={palette.green} width={14} />
      <Stroke d="M66 90l27-14 25 8 36-24" color={palette.clay} width={3.5} />
      <Circle cx={192} cy={42} r={21} fill={palette.teal} />
      <Path d="M190 30a12 12 0 1 0 14 15 11 11 0 0 1-14-15z" fill={palette.gold} />
      <Sparkle x={34} y={40} />
    </>
  ),
  label: (
    <>
      <Rect x={102} y={22} width={36} height={24} rx={6} fill={palette.clay} />
      <Rect x={80} y={42} width={80} height={118} rx={20} fill={palette.peach} />
      <Paper x={90} y={68} width={60} height={70} rx={8} />
      <Stroke d="M100 82h24M100 93h40M100 114h40M100 125h28" color={palette.sage} width={4} />
      <Stroke
        d="M62 80V68q0-8 8-8M178 80V68q0-8-8-8M62 126v12q0 8 8 8M178 126v12q0 8-8 8"
        color={palette.green}
        width={5}
      />
      <Stroke d="M58 103h124" color={palette.gold} width={4} />
      <Sparkle x={194} y={44} />
    </>
  ),
  bookmarks: (
    <>
      <Sprig transform="translate(186 116) rotate(26)" />
      <Rect x={40} y={52} width={160} height={98} rx={12} fill={palette.green} />
      <Path d="M120 52c-20-14-48-14-70-8v92c22-6 50-5 70 6z" fill={palette.white} />
      <Path d="M120 52c20-14 48-14 70-8v92c-22-6-50-5-70 6z" fill={palette.cream} />
      <Stroke d="M64 66q22-4 42 5M64 86q22-4 42 5M64 106q14-3 26 0M134 116q20-9 42-5" width={5} />
      <Stroke d="M120 53v88" width={2} />
      <Path d="M146 38h26v58l-13-11-13 11z" fill={palette.clay} />
      <Sparkle x={36} y={34} />
    </>
  ),
};
