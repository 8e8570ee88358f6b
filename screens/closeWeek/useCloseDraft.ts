import { useMemo, useState } from 'react';
import {
  type CalendarDate,
  createTimestamp,
  parseCalendarDate,
} from '../../domain/common/dates';
import type { Records } from '../../domain/records';
import { calculateReserveSummary } from '../../domain/reserve/reserve';
import { getClosePeriod } from '../../domain/weeks/closePeriod';
import { type CloseMethod, planClose } from '../../domain/weeks/closePlan';
import {
  buildClosePreview,
  countConsumedItems,
} from '../../domain/weeks/closePreview';
import { useIdSet } from '../common/useIdSet';
import { buildPreviewRows } from './rows';

/** Holds the user's answers, and returns the request that they make with its preview. */
export function useCloseDraft(records: Records, today: CalendarDate) {
  const [chosenMethod, setMethod] = useState<CloseMethod | null>(null);
  const [unusedItemIds, setUnused] = useIdSet();
  const [keptItemIds, setKept] = useIdSet();

  const now = useMemo(() => createTimestamp(parseCalendarDate(today)), [today]);
  const period = useMemo(
    () => getClosePeriod(records, today),
    [records, today],
  );
  const { weekCount } = period;
  const method =
    period.methods.find(other => other === chosenMethod) ?? period.methods[0];

  const base = useMemo(() => {
    const plan = planClose(records, now, { weekCount, method });
    const { progress } = calculateReserveSummary(
      records.items,
      records.household,
    );
    return { plan, preview: buildClosePreview(plan), progress };
  }, [method, now, records, weekCount]);

  const result = useMemo(() => {
    const request = {
      expectedCloseCount: records.weekCloses.count,
      weekCount,
      method,
      unusedItemIds,
      keptItemIds,
    };
    const hasExceptions = unusedItemIds.size + keptItemIds.size > 0;
    const plan = hasExceptions ? planClose(records, now, request) : base.plan;
    return {
      request,
      rows: buildPreviewRows(base.preview, plan, method),
      itemCounts: countConsumedItems(plan),
      progressBefore: base.progress,
      progressAfter: plan.weeks.at(-1)?.progress ?? null,
    };
  }, [base, keptItemIds, method, now, records, unusedItemIds, weekCount]);

  function changeMethod(nextMethod: CloseMethod) {
    setMethod(nextMethod);
    // The rows that marked these items may not be shown for the next method.
    unusedItemIds.forEach(itemId => setUnused(itemId, false));
  }

  return { ...result, period, changeMethod, setUnused, setKept };
}

export type CloseDraft = ReturnType<typeof useCloseDraft>;
