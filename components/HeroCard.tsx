import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

type HeroCardProps = ViewProps & {
  tone?: 'primary' | 'info';
  onPress?: () => void;
};

/** A dark card in both colour schemes. Its content uses the `onHero*` and `hero*Accent` tokens. */
export function HeroCard({
  tone = 'primary',
  className,
  ...containerProps
}: HeroCardProps) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      className={clsx(
        'rounded-hero p-5',
        tone === 'primary' ? 'bg-hero' : 'bg-hero-info',
        className,
      )}
      {...containerProps}
    />
  );
}
