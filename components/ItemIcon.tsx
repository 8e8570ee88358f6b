import { IconTile } from './IconTile';
import { getItemIcon, type ItemIconSource } from './itemIcons';

type ItemIconProps = {
  item: ItemIconSource;
  /** Side length in points. */
  size?: number;
};

export function ItemIcon({ item, size }: ItemIconProps) {
  const { icon, tone } = getItemIcon(item);
  return <IconTile icon={icon} tone={tone} size={size} />;
}
