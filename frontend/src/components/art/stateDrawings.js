import { Circle, Path, Rect } from 'react-native-svg';

// Each drawing fits a 160 by 128 view box and inherits its outline from `Illustration`.

function OpenBox({ paper, tint, accent }) {
  return (
    <>
      <Path d="M52 58h56v34a6 6 0 0 1-6 6H58a6 6 0 0 1-6-6z" fill={paper} />
      <Path d="M52 58L40 74h30l10-16 10 16h30l-12-16z" fill={tint} />
      <Path d="M80 30v14M62 36l5 9M98 36l-5 9" stroke={accent} />
    </>
  );
}

function Magnifier({ paper, accent }) {
  return (
    <>
      <Path d="M95 79l17 17" strokeWidth={9} />
      <Circle cx={74} cy={58} r={27} fill={paper} />
      <Path d="M66 52a8 8 0 1 1 12 7q-4 2-4 5M74 72v.1" stroke={accent} strokeWidth={4} />
    </>
  );
}

function Cloud({ paper, accent }) {
  return (
    <>
      <Path d="M58 90a17 17 0 0 1-2-34 24 24 0 0 1 47-2 18 18 0 0 1 0 36z" fill={paper} />
      <Path d="M72 60l16 16M88 60L72 76" stroke={accent} strokeWidth={4.5} />
    </>
  );
}

function WarningSign({ paper, accent }) {
  return (
    <>
      <Path d="M73 33a8 8 0 0 1 14 0l28 50a8 8 0 0 1-7 12H52a8 8 0 0 1-7-12z" fill={paper} />
      <Path d="M80 53v17M80 81v.1" stroke={accent} strokeWidth={6} />
    </>
  );
}

function WebPage({ paper, tint, accent }) {
  return (
    <>
      <Rect x={42} y={33} width={76} height={62} rx={9} fill={paper} />
      <Path d="M42 49h76M84 64h22M84 78h13" />
      <Rect x={53} y={61} width={21} height={21} rx={5} fill={tint} />
      <Path d="M52 41h.1M60 41h.1" stroke={accent} strokeWidth={4.5} />
    </>
  );
}

function Bell({ paper, tint, accent }) {
  return (
    <>
      <Circle cx={80} cy={90} r={9} fill={tint} />
      <Path d="M80 27v6M51 88c6-8 7-16 7-32a22 22 0 0 1 44 0c0 16 1 24 7 32z" fill={paper} />
      <Path d="M110 36q7 8 7 19M50 36q-7 8-7 19" stroke={accent} />
    </>
  );
}

function Heart({ paper, accent }) {
  return (
    <>
      <Path
        d="M80 98C58 84 45 72 45 56c0-21 27-27 35-8 8-19 35-13 35 8 0 16-13 28-35 42z"
        fill={paper}
      />
      <Path d="M55 58q0-9 8-10" stroke={accent} strokeWidth={4} />
    </>
  );
}

function Chart({ paper, accent }) {
  return (
    <>
      <Rect x={41} y={33} width={78} height={62} rx={10} fill={paper} />
      <Path d="M53 49l15 17 13-9 22 21" />
      <Circle cx={104} cy={79} r={4} fill={accent} stroke={accent} />
    </>
  );
}

function Ticket({ paper, accent }) {
  return (
    <>
      <Path
        d="M46 39h68a7 7 0 0 1 7 7v10a8 8 0 0 0 0 16v10a7 7 0 0 1-7 7H46a7 7 0 0 1-7-7V72a8 8 0 0 0 0-16V46a7 7 0 0 1 7-7z"
        fill={paper}
      />
      <Path d="M99 48v4M99 62v4M99 76v4" />
      <Path d="M82 53L62 75" stroke={accent} />
      <Path d="M63 55v.1M81 73v.1" stroke={accent} strokeWidth={8} />
    </>
  );
}

function SpeechBubble({ paper, accent }) {
  return (
    <>
      <Path
        d="M57 35h46a14 14 0 0 1 14 14v22a14 14 0 0 1-14 14H78L62 99V85h-5a14 14 0 0 1-14-14V49a14 14 0 0 1 14-14z"
        fill={paper}
      />
      <Path d="M65 60h.1M80 60h.1M95 60h.1" stroke={accent} strokeWidth={7} />
    </>
  );
}

function ProfileCard({ paper, tint, accent }) {
  return (
    <>
      <Rect x={40} y={36} width={80} height={58} rx={10} fill={paper} />
      <Circle cx={66} cy={56} r={7} fill={tint} />
      <Path d="M53 82a13 11 0 0 1 26 0z" fill={tint} />
      <Path d="M91 58h17M91 71h10" stroke={accent} />
    </>
  );
}

export const STATE_DRAWINGS = {
  empty: OpenBox,
  search: Magnifier,
  offline: Cloud,
  error: WarningSign,
  page: WebPage,
  bell: Bell,
  heart: Heart,
  chart: Chart,
  ticket: Ticket,
  comment: SpeechBubble,
  account: ProfileCard,
};
