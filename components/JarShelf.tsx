import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useThemeColors } from '../theme/colors';

const VIEW_BOX = { width: 272, height: 120 };
const SHELF_Y = 111;
/** The height of the shelf and of each lid. */
const THICKNESS = 9;
const CONTENT_INSET = 5;

const JARS = [
  { x: 18, width: 48, height: 72, color: 'jarYellow', filled: 53, empty: 0 },
  { x: 76, width: 58, height: 100, color: 'jarGreen', filled: 90, empty: 16 },
  { x: 144, width: 48, height: 60, color: 'jarOrange', filled: 35, empty: 0 },
  { x: 202, width: 52, height: 84, color: 'jarBlue', filled: 66, empty: 0 },
] as const;

type JarShelfProps = {
  /** Selects the content height of each jar in `JARS`. */
  variant?: 'filled' | 'empty';
  width?: number;
};

export function JarShelf({
  variant = 'filled',
  width = VIEW_BOX.width,
}: JarShelfProps) {
  const colors = useThemeColors();
  const baseY = SHELF_Y - 1;
  return (
    <View aria-hidden className="self-center">
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {JARS.map(jar => (
          <G key={jar.color}>
            <Rect
              x={jar.x + 4}
              y={baseY - jar.height - THICKNESS}
              width={jar.width - 8}
              height={THICKNESS}
              rx={2.5}
              fill={colors.textSecondary}
            />
            <Rect
              x={jar.x}
              y={baseY - jar.height}
              width={jar.width}
              height={jar.height}
              rx={11}
              fill={colors.surface}
              stroke={colors.border}
              strokeWidth={2}
            />
            <Rect
              x={jar.x + CONTENT_INSET}
              y={baseY - CONTENT_INSET - jar[variant]}
              width={jar.width - 2 * CONTENT_INSET}
              height={jar[variant]}
              rx={7}
              fill={colors[jar.color]}
            />
          </G>
        ))}
        <Rect
          y={SHELF_Y}
          width={VIEW_BOX.width}
          height={THICKNESS}
          rx={THICKNESS / 2}
          fill={colors.shelf}
        />
      </Svg>
    </View>
  );
}
