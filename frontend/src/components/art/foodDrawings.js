import { Circle, G, Path, Rect } from 'react-native-svg';

export function Drinks({ light, main, deep, white }) {
  return (
    <>
      <Path
        d="M33 22h10v4c0 5 8 8 8 17v27a6 6 0 0 1-6 6H31a6 6 0 0 1-6-6V43c0-9 8-12 8-17z"
        fill={light}
      />
      <Rect x={31.5} y={16} width={13} height={7} rx={2} fill={deep} />
      <Path d="M25 47h26v17H25z" fill={white} />
      <Circle cx={38} cy={55.5} r={4.5} fill={main} />
      <Rect x={56} y={38} width={17} height={38} rx={2} fill={deep} />
      <Rect x={54} y={41} width={21} height={32} rx={4} fill={main} />
      <Path d="M54 58q5-6 10.5-2T75 54v6q-5 6-10.5 2T54 64z" fill={white} />
      <Path d="M62 31v.1M69 25v.1" stroke={light} strokeWidth={5} />
    </>
  );
}

export function Coffee({ light, main, deep, white }) {
  return (
    <>
      <Path d="M38 30c-5-5 4-6 0-11M51 30c-5-5 4-6 0-11" stroke={main} />
      <Path d="M66 47c15-2 13 16-3 16" stroke={light} strokeWidth={5} />
      <Path d="M24 42h43v13c0 11-9 18-21.5 18S24 66 24 55z" fill={white} />
      <Path d="M25.5 42a20 5.5 0 0 0 40 0 20 5.5 0 0 0-40 0z" fill={deep} stroke={white} />
      <Rect x={20} y={71} width={52} height={5} rx={2.5} fill={main} />
    </>
  );
}

export function Produce({ light, main, deep, white }) {
  return (
    <>
      <Path d="M60 50c-7-14-1-26 10-30 6 10 3 24-10 30z" fill={light} />
      <Path d="M60 50l7-21M39 32q0-5-3-8" stroke={deep} strokeWidth={2.5} />
      <Path d="M40 28q2-8 11-7-2 8-11 7z" fill={main} />
      <Path d="M39 33c14-7 20 14 8 22H31c-12-8-6-29 8-22z" fill={white} />
      <Path d="M22 52h52l-5 19a6 6 0 0 1-6 5H33a6 6 0 0 1-6-5z" fill={main} />
      <Rect x={18} y={48} width={60} height={7} rx={3.5} fill={deep} />
      <Path d="M36 61l1 9M48 61v9M60 61l-1 9" stroke={light} />
    </>
  );
}

export function Meat({ light, main, deep, white }) {
  const outline =
    'c0-12 13-20 32-20 18 0 29 9 29 21 0 14-12 21-24 18-9-2-10-7-20-7-9 0-17-3-17-12z';
  return (
    <>
      <Path d={`M18 55${outline}`} fill={deep} stroke={deep} strokeWidth={4} />
      <Path d={`M18 47${outline}`} fill={main} stroke={white} strokeWidth={4} />
      <Circle cx={62} cy={48} r={5} fill={light} stroke={white} />
      <Path d="M29 47l7-9M39 49l8-11" stroke={light} />
    </>
  );
}

export function Fish({ light, main, deep, white }) {
  return (
    <>
      <Path
        d="M64 54l16-13-4 13 4 13zM38 39l14-8 4 12zM42 68l11 5 1-9z"
        fill={deep}
        stroke={deep}
      />
      <Path d="M15 54c12-23 40-23 55 0-15 23-43 23-55 0z" fill={main} />
      <Path d="M36 45q5 9 0 18M47 49q3 5 0 10M56 51q2 3 0 6" stroke={light} />
      <Circle cx={28} cy={51} r={2.5} fill={deep} stroke={white} strokeWidth={2.5} />
      <Path d="M19 34v.1M26 25v.1" stroke={white} strokeWidth={6} />
    </>
  );
}

export function Snack({ light, main, deep, white }) {
  return (
    <>
      <Path d="M28 25h40q6 23 0 46H28q-6-23 0-46z" fill={main} />
      <Rect x={25} y={20} width={46} height={7} rx={2.5} fill={deep} />
      <Rect x={25} y={69} width={46} height={7} rx={2.5} fill={deep} />
      <Circle cx={48} cy={48} r={13} fill={light} stroke={white} />
      <Path d="M44 43v.1M53 46v.1M43 52v.1M51 54v.1" stroke={deep} strokeWidth={3.5} />
    </>
  );
}

export function Supplement({ light, main, deep, white }) {
  return (
    <>
      <Rect x={24} y={30} width={36} height={46} rx={9} fill={main} />
      <Rect x={28} y={20} width={28} height={11} rx={3} fill={deep} />
      <Path d="M24 43h36v22H24z" fill={white} />
      <Path d="M42 49v10M37 54h10" stroke={main} strokeWidth={4} />
      <G transform="rotate(35 69 64)">
        <Rect x={63} y={51} width={12} height={26} rx={6} fill={light} />
        <Path d="M63 64h12v7a6 6 0 0 1-12 0z" fill={deep} />
      </G>
    </>
  );
}
