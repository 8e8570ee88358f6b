import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';
import { useThemeColors } from '../theme/colors';
import { useIsLargeText } from '../theme/layout';
import type { Tone } from '../theme/tones';

const TILE_SIZE = 38;

type SettingsRowProps = ListRowProps & {
  icon: LucideIcon;
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
};

/** A row with an icon tile. At large text sizes the text takes the tile's width. */
export function SettingsRow({
  icon,
  tone = 'primary',
  busy = false,
  ...rowProps
}: SettingsRowProps) {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      aria-busy={busy}
      disabled={busy}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      leading={
        !isLargeText && <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      }
      indicator={
        busy && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      {...rowProps}
    />
  );
}
