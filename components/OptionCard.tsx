import type { LucideIcon } from 'lucide-react-native';
import { useIsLargeText } from '../theme/layout';
import type { Tone } from '../theme/tones';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

type OptionCardProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  onPress: () => void;
};

export function OptionCard({
  icon,
  tone = 'primary',
  title,
  description,
  onPress,
}: OptionCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      <ListRow
        leading={!isLargeText && <IconTile icon={icon} tone={tone} />}
        title={title}
        caption={description}
        chevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
