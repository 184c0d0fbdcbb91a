import { Circle, Path, Rect } from 'react-native-svg';

export function Headphones({ light, main, deep, white }) {
  return (
    <>
      <Path d="M24 56V46a24 24 0 0 1 48 0v10" stroke={deep} strokeWidth={5} />
      <Path d="M34 26.5a24 24 0 0 1 28 0" stroke={light} strokeWidth={8} />
      <Rect x={19} y={50} width={16} height={23} rx={7} fill={main} />
      <Rect x={61} y={50} width={16} height={23} rx={7} fill={main} />
      <Path d="M34 51v21M62 51v21" stroke={white} strokeWidth={8} />
    </>
  );
}

export function Processor({ light, main, deep, white }) {
  return (
    <>
      <Path
        d="M37 21v52M48 21v52M59 21v52M22 36h52M22 47h52M22 58h52"
        stroke={light}
        strokeWidth={4}
      />
      <Rect x={27} y={26} width={42} height={42} rx={7} fill={deep} />
      <Rect x={35} y={34} width={26} height={26} rx={4} fill={main} />
      <Path d="M50 39l-8 10h5l-1 7 8-10h-5z" fill={white} />
    </>
  );
}

export function Appliances({ light, main, deep, white }) {
  return (
    <>
      <Rect x={19} y={20} width={30} height={56} rx={6} fill={main} />
      <Path d="M19 40h30v2.5H19z" fill={deep} />
      <Path d="M26 28v6M26 49v9" stroke={white} />
      <Rect x={45} y={40} width={33} height={36} rx={6} fill={white} />
      <Circle cx={61.5} cy={61} r={8.5} fill={light} stroke={deep} />
      <Path d="M51 46h7M72 46h.1" stroke={main} />
    </>
  );
}

export function Sneaker({ light, main, deep, white }) {
  return (
    <>
      <Path
        d="M17 68V41q0-5 5-3c6 5 13 3 16-4q2-3 5 0c6 11 14 18 27 21 7 2 10 6 10 13z"
        fill={main}
      />
      <Path d="M17 50c8 1 12 7 12 18H17z" fill={deep} />
      <Path d="M70 55c7 2 10 6 10 13H63q0-9 7-13z" fill={light} />
      <Path d="M46 41l-5 4M52 47l-5 4M59 52l-4 4" stroke={white} />
      <Rect x={14} y={66} width={69} height={10} rx={5} fill={white} />
      <Path d="M21 71h18" stroke={light} strokeWidth={2} />
    </>
  );
}

export function Trousers({ light, main, deep, white }) {
  return (
    <>
      <Path d="M32 24h32l5 48H53l-5-30-5 30H27z" fill={main} />
      <Rect x={31} y={19} width={34} height={7} rx={2} fill={deep} />
      <Path d="M40 28q0 6-6 7M56 28q0 6 6 7M48 28v7" stroke={light} strokeWidth={2} />
      <Path d="M29 73h12M55 73h12" stroke={white} strokeWidth={6} />
    </>
  );
}

export function CleaningSupplies({ light, main, deep, white }) {
  return (
    <>
      <Rect x={24} y={20} width={14} height={10} rx={3} fill={deep} />
      <Path
        d="M24 29h15c9 4 14 10 14 18v23a6 6 0 0 1-6 6H25a6 6 0 0 1-6-6V38q0-7 5-9z"
        fill={main}
      />
      <Path d="M41 38q5 4 5 11" stroke={deep} strokeWidth={4} />
      <Circle cx={33} cy={60} r={8} fill={light} />
      <Path d="M52 52h27v19c0 7-27 7-27 0z" fill={white} />
      <Path d="M52 52a13.5 5 0 0 0 27 0 13.5 5 0 0 0-27 0z" fill={light} />
      <Path d="M63 52h5" stroke={deep} />
      <Path d="M63 35v.1M71 27v.1" stroke={white} strokeWidth={7} />
    </>
  );
}
