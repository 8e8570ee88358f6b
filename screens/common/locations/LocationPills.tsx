import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { RadioOption } from '../../../components/RadioOption';
import { Text } from '../../../components/Text';
import type { LocationFilter } from '../../../domain/stock/locations';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectLocations } from '../../../store/selectors/locations';
import { GUTTER } from '../../../theme/layout';
import { NO_LOCATION_LABEL } from './locationLabels';

type LocationPillsProps = {
  value: LocationFilter;
  onChange: (location: LocationFilter) => void;
};

/** A full-bleed row that filters stock by location. Renders nothing for a household that has named none. */
export function LocationPills({ value, onChange }: LocationPillsProps) {
  const locations = useAppSelector(selectLocations);
  if (locations.length === 0) return null;
  const pills = [
    { id: undefined, name: 'Everywhere' },
    ...locations,
    { id: null, name: NO_LOCATION_LABEL },
  ];

  return (
    <View role="radiogroup" aria-label="Location">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER }}
      >
        {pills.map(({ id, name }, index) => (
          <RadioOption
            key={id ?? index}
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
        ))}
      </ScrollView>
    </View>
  );
}
