import { t } from '@lingui/core/macro';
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
import { countPeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHousehold, selectToday } from '../../store/selectors/records';
import { entryFormSchema, type EntryFormValues } from './entryForm';
import {
  formatEntryDays,
  formatPeopleCount,
  formatServings,
} from '../common/emergency/labels';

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
        title={t`How long would it last?`}
        text={t`Fill in the numbers from the pack to find out.`}
      />
    );
  }
  if (isExpired(entry, today)) {
    return (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title={t`This has expired`}
        text={t`It’s listed, but not counted in the total.`}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={Shield}
      title={t`Feeds your household for ${{ duration: formatEntryDays(calculateEntryDays(entry, household)) }}`}
      text={`${formatServings(entry)} ÷ ${formatPeopleCount(countPeople(household))}`}
    />
  );
}
