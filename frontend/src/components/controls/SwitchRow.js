import { ListRow } from '../layout/ListRow';
import { Toggle } from './Toggle';

export function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
  const toggle = <Toggle label={title} value={value} onChange={onChange} disabled={disabled} />;
  return <ListRow title={title} trailing={toggle} {...rowProps} />;
}
