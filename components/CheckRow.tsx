import { CheckMark } from './Checkbox';
import { ListRow, type ListRowProps } from './ListRow';

export type ToggleRowProps = Omit<ListRowProps, 'onPress' | 'indicator'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** A row that is one checkbox. The mark leads the row, or trails it when `leading` is set. */
export function CheckRow({
  checked,
  onChange,
  leading,
  ...rowProps
}: ToggleRowProps) {
  const mark = <CheckMark checked={checked} />;
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={leading ?? mark}
      indicator={leading ? mark : undefined}
      {...rowProps}
    />
  );
}
