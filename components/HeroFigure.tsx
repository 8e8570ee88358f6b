import { useIsLargeText } from '../theme/layout';
import { Text } from './Text';

const MAX_FULL_SIZE_LENGTH = 8;

/** The headline figure of a `HeroCard`. It is smaller where the full size would wrap at 320 pt. */
export function HeroFigure({ text }: { text: string }) {
  const isReduced = useIsLargeText() || text.length > MAX_FULL_SIZE_LENGTH;
  return (
    <Text variant={isReduced ? 'figureLarge' : 'figureHero'} color="onHero">
      {text}
    </Text>
  );
}
