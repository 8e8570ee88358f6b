import { clsx } from 'clsx';
import { View } from 'react-native';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

export type ViewfinderShape = 'barcode' | 'receipt';

/** The aiming frame. Touches pass through to the camera, which focuses on a tap. */
export function Viewfinder({ shape }: { shape: ViewfinderShape }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none min-h-24 flex-1 justify-center px-9 py-4"
    >
      <View className={clsx('flex-1', shape === 'barcode' && 'max-h-44')}>
        {CORNER_CLASSES.map(className => (
          <View
            key={className}
            className={clsx('absolute h-9 w-9 border-hero-accent', className)}
          />
        ))}
      </View>
    </View>
  );
}
