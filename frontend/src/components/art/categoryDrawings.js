import { Circle, Path, Rect } from 'react-native-svg';

export function Devices({ light, main, deep, white }) {
  return (
    <>
      <Rect x={19} y={26} width={52} height={42} rx={5} fill={deep} />
      <Rect x={23} y={30} width={44} height={33} rx={2} fill={main} />
      <Path d="M23 56l26-26h10L26 63h-3z" fill={light} opacity={0.55} />
      <Path d="M13 68h60v7H19a6 6 0 0 1-6-6z" fill={light} />
      <Rect x={60} y={42} width={22} height={34} rx={5} fill={deep} />
      <Rect x={62.5} y={44.5} width={17} height={29} rx={3} fill={white} />
      <Path d="M69 48h4" stroke={deep} strokeWidth={2} />
      <Circle cx={71} cy={60} r={4} fill={light} />
    </>
  );
}

export function RiceBowl({ light, main, deep, white }) {
  return (
    <>
      <Path d="M56 42l19-22M61 44l21-17" stroke={deep} />
      <Path d="M33 26q-3-3 0-6M42 22q-3-3 0-6" stroke={light} />
      <Path
        d="M24 49a9 9 0 0 1 7-11 10 10 0 0 1 12-7 10 10 0 0 1 15 2 9 9 0 0 1 9 6 8 8 0 0 1 5 10z"
        fill={white}
      />
      <Path d="M38 41l2-1M49 37l2 1M57 42l2-1" stroke={light} strokeWidth={2} />
      <Rect x={37} y={68} width={22} height={8} rx={3} fill={deep} />
      <Path d="M20 49h56c0 14-11 23-28 23s-28-9-28-23z" fill={main} />
      <Rect x={18} y={46} width={60} height={6} rx={3} fill={deep} />
      <Path d="M29 58q3 6 9 7" stroke={light} />
    </>
  );
}

export function Shirt({ light, main, deep, white }) {
  return (
    <>
      <Path d="M32 25L15 38l8 13 10-5zM64 25l17 13-8 13-10-5z" fill={deep} stroke={deep} />
      <Path d="M39 22h18l8 4v48H31V26z" fill={main} stroke={main} />
      <Path d="M29.5 46h37v5h-37zM29.5 56h37v5h-37z" fill={white} />
      <Path d="M29.5 66h37v3h-37z" fill={light} />
      <Path d="M39 22a9 9 0 0 0 18 0z" fill={deep} stroke={light} />
    </>
  );
}

export function Armchair({ light, main, deep, white }) {
  return (
    <>
      <Path d="M74 36v39M68 75h12" stroke={deep} />
      <Path d="M69 20h10l4 15H65z" fill={white} stroke={white} />
      <Path d="M23 69l-1 6M53 69l1 6" stroke={deep} />
      <Rect x={20} y={33} width={36} height={32} rx={10} fill={main} />
      <Rect x={30} y={43} width={16} height={15} rx={4} fill={white} />
      <Rect x={21} y={56} width={34} height={10} rx={3} fill={light} />
      <Path
        d="M13 53a5.5 5.5 0 0 1 11 0v10h28V53a5.5 5.5 0 0 1 11 0v11a6 6 0 0 1-6 6H19a6 6 0 0 1-6-6z"
        fill={deep}
      />
    </>
  );
}

export function Cosmetics({ light, main, deep, white }) {
  return (
    <>
      <Path d="M38 30v-9M43 21H30l-3 3" stroke={deep} strokeWidth={4} />
      <Rect x={31} y={28} width={14} height={10} rx={2} fill={light} />
      <Rect x={23} y={36} width={30} height={40} rx={9} fill={main} />
      <Rect x={29} y={47} width={18} height={19} rx={4} fill={white} />
      <Path d="M38 51l3.4 5.4a4 4 0 1 1-6.8 0z" fill={light} />
      <Path d="M62 52V42q0-2 2-3l5-4q3-1 3 2v15z" fill={main} />
      <Rect x={60.5} y={50} width={13} height={12} rx={1.5} fill={white} />
      <Rect x={59} y={59} width={16} height={17} rx={3} fill={deep} />
      <Path d="M65 20v8M61 24h8" stroke={light} strokeWidth={2.5} />
    </>
  );
}

export function Suitcase({ light, main, deep, white }) {
  return (
    <>
      <Path d="M34 32V19h14v13" stroke={deep} />
      <Circle cx={31} cy={73} r={3.5} fill={deep} />
      <Circle cx={50} cy={73} r={3.5} fill={deep} />
      <Rect x={22} y={30} width={38} height={42} rx={8} fill={main} />
      <Path d="M32 39v24M41 39v24M50 39v24" stroke={light} />
      <Rect x={55} y={47} width={22} height={29} rx={4} fill={deep} />
      <Circle cx={66} cy={58.5} r={6} stroke={white} strokeWidth={1.5} />
      <Path d="M60 58.5h12M66 52.5q-5 6 0 12 5-6 0-12M62 70h8" stroke={white} strokeWidth={1.5} />
      <Path d="M68 32a4 4 0 0 1 1-8 5 5 0 0 1 10 1 3.5 3.5 0 0 1 0 7z" fill={white} />
    </>
  );
}

export function Gamepad({ light, main, deep, white }) {
  const body =
    'h32c9 0 13 7 15 17l2 10c1 9-10 13-15 6l-5-7H35l-5 7c-5 7-16 3-15-6l2-10c2-10 6-17 15-17z';
  return (
    <>
      <Path d="M48 34v-5c0-8 12-2 12-10" stroke={light} />
      <Path d={`M32 38${body}`} fill={deep} />
      <Path d={`M32 34${body}`} fill={main} />
      <Path d="M32 43v12M26 49h12" stroke={white} strokeWidth={4.5} />
      <Path d="M64 43.5v.1M64 54.5v.1" stroke={white} strokeWidth={5.5} />
      <Path d="M58.5 49v.1M69.5 49v.1" stroke={light} strokeWidth={5.5} />
      <Path d="M45.5 42h5" stroke={deep} />
    </>
  );
}

export function GiftBox({ light, main, deep, white }) {
  return (
    <>
      <Path
        d="M48 35c-3-15-17-16-16-7 1 5 8 7 16 7 3-15 17-16 16-7-1 5-8 7-16 7z"
        stroke={deep}
        strokeWidth={4}
      />
      <Rect x={25} y={44} width={46} height={32} rx={5} fill={main} />
      <Path d="M25 47h46v5H25z" fill={deep} opacity={0.35} />
      <Rect x={21} y={35} width={54} height={13} rx={4} fill={light} />
      <Path d="M43 35h10v41H43z" fill={white} />
    </>
  );
}
