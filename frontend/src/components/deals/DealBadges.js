import { dealStrings } from '../../constants/strings/deals';
import { Badge } from '../base/Badge';

export function VerdictBadge({ level }) {
  return level ? <Badge tone={level} label={dealStrings.verdicts[level]} /> : null;
}

export function LowBadge({ kind }) {
  return kind ? <Badge tone="low" label={dealStrings.lowBadges[kind]} /> : null;
}

export function EndedBadge() {
  return <Badge label={dealStrings.ended} />;
}
