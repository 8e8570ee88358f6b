import { t } from '@lingui/core/macro';
import { SelectField } from '../../../components/SelectField';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectLocations } from '../../../store/selectors/locations';
import { createLocationOptions, NO_LOCATION_VALUE } from './locationLabels';

type LocationFieldProps = {
  label?: string;
  value: string | null;
  onChange: (locationId: string | null) => void;
};

/** Renders nothing for a household that has named no location. */
export function LocationField({
  label = t`Location`,
  value,
  onChange,
}: LocationFieldProps) {
  const locations = useAppSelector(selectLocations);
  if (locations.length === 0) return null;
  return (
    <SelectField
      label={label}
      options={createLocationOptions(locations)}
      value={value ?? NO_LOCATION_VALUE}
      onChange={id => onChange(id === NO_LOCATION_VALUE ? null : id)}
    />
  );
}
