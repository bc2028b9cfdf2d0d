import { AppSwitch, type AppSwitchProps } from './AppSwitch';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Pick<AppSwitchProps, 'value' | 'onChange'>;

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<AppSwitch label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
