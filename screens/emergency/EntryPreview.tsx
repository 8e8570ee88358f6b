import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Notice } from '../../components/Notice';
import {
  calculateEntryDays,
  type EmergencyItemInput,
  isExpired,
} from '../../domain/emergency/emergency';
import { formatCount } from '../../i18n/numbers';
import { countPeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHousehold, selectToday } from '../../store/selectors/records';
import { entryFormSchema, type EntryFormValues } from './entryForm';
import { formatEntryDays, formatServings } from '../common/emergency/labels';

/** The preview does not wait for a valid name. */
const previewSchema = entryFormSchema.extend({ name: z.string() });

type EntryPreviewProps = {
  control: Control<EntryFormValues, unknown, EmergencyItemInput>;
};

export function EntryPreview({ control }: EntryPreviewProps) {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const { data: entry } = previewSchema.safeParse(useWatch({ control }));

  if (!entry) {
    return (
      <Notice
        tone="neutral"
        icon={Shield}
        title="How long would it last?"
        text="Fill in the numbers from the pack to find out."
      />
    );
  }
  if (isExpired(entry, today)) {
    return (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title="This has expired"
        text="It’s listed, but not counted in the total."
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={Shield}
      title={`Feeds your household for ${formatEntryDays(calculateEntryDays(entry, household))}`}
      text={`${formatServings(entry)} ÷ ${formatCount(countPeople(household), 'person')}`}
    />
  );
}
