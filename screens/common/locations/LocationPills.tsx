import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { RadioOption } from '../../../components/RadioOption';
import { Text } from '../../../components/Text';
import type { LocationFilter } from '../../../domain/stock/locations';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectLocations } from '../../../store/selectors/locations';
import { GUTTER } from '../../../theme/layout';
import { getNoLocationLabel } from './locationLabels';

/** What stays in view before the chosen pill. */
const PRECEDING_WIDTH = 140;

type LocationPillsProps = {
  value: LocationFilter;
  onChange: (location: LocationFilter) => void;
};

/** A full-bleed row that filters stock by location. Renders nothing for a household that has named none. */
export function LocationPills({ value, onChange }: LocationPillsProps) {
  const locations = useAppSelector(selectLocations);
  const scrollRef = useRef<ScrollView>(null);
  if (locations.length === 0) return null;
  const pills = [
    { id: undefined, name: t`Everywhere` },
    ...locations,
    { id: null, name: getNoLocationLabel() },
  ];

  // A screen can open on a location whose pill is past the edge.
  function revealPill({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = Math.max(0, layout.x - PRECEDING_WIDTH);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={t`Location`}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER }}
      >
        {pills.map(({ id, name }, index) => (
          <View
            key={id ?? index}
            onLayout={id === value ? revealPill : undefined}
          >
            <RadioOption
              option={{ value: index, label: name }}
              checked={id === value}
              onSelect={() => onChange(id)}
              className="justify-center"
            >
              <View
                className={clsx(
                  'rounded-full border px-3.5 py-1.5',
                  id === value
                    ? 'border-primary bg-primary'
                    : 'border-border bg-surface',
                )}
              >
                <Text
                  variant="smallStrong"
                  color={id === value ? 'onPrimary' : 'textPrimary'}
                >
                  {name}
                </Text>
              </View>
            </RadioOption>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
