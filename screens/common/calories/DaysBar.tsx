import { View } from 'react-native';
import { clampProgress } from '../../../components/progress';

type DaysBarProps = { days: number; plannedDays?: number; targetDays: number };

/** A decorative bar for a `HeroCard`. The text beside it states the figures. */
export function DaysBar({ days, plannedDays = 0, targetDays }: DaysBarProps) {
  const getWidth = (dayCount: number) =>
    `${clampProgress(dayCount / targetDays) * 100}%` as const;
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-hero-track">
      <View
        className="absolute h-full rounded-full bg-on-hero-muted/50"
        style={{ width: getWidth(plannedDays) }}
      />
      <View
        className="h-full rounded-full bg-hero-accent"
        style={{ width: getWidth(days) }}
      />
    </View>
  );
}
