import { buildItem, TODAY } from '../../test/factories';
import { getBatchStatus } from './batchStatus';
import { addCalendarDays } from '../common/dates';

/** Each batch holds 4 weeks of use. */
function listStatuses(...dayOffsets) {
  const reserveBatches = dayOffsets.map(dayOffset => ({
    quantity: 4,
    storedOn: '2026-01-01',
    bestBefore: dayOffset === null ? null : addCalendarDays(TODAY, dayOffset),
  }));
  const item = buildItem({ reserveQty: 4 * dayOffsets.length, reserveBatches });
  return reserveBatches.map((_, index) => getBatchStatus(item, index, TODAY));
}

test('a batch is past its date from the day after it', () => {
  expect(listStatuses(-1, 0)).toEqual(['pastDate', 'atRisk']);
});

test('a batch is at risk when earlier batches use up its time', () => {
  expect(listStatuses(28, 35)).toEqual(['inDate', 'atRisk']);
});

test('a batch does not inherit the risk of an earlier one', () => {
  expect(listStatuses(7, 70, null)).toEqual(['atRisk', 'inDate', 'inDate']);
});
