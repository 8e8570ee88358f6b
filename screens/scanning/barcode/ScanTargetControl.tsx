import { t } from '@lingui/core/macro';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getDestinationOptions } from '../../common/items/segmentOptions';
import type { ScanTarget } from './useScanTally';

const getModeOptions = () =>
  [
    {
      value: 'find',
      label: t({
        message: 'Find',
        context: 'barcode scanner mode',
        comment: 'One of three segments, at most 11 characters',
      }),
    },
    {
      value: 'add',
      label: t({
        message: 'Add stock',
        context: 'barcode scanner mode',
        comment: 'One of three segments, at most 11 characters',
      }),
    },
    {
      value: 'use',
      label: t({
        message: 'Use stock',
        context: 'barcode scanner mode',
        comment: 'One of three segments, at most 11 characters',
      }),
    },
  ] as const;

const TARGETS_BY_MODE = { find: null, add: 'pantry', use: 'use' } as const;

type ScanTargetControlProps = {
  /** Null opens the scanned item. */
  target: Exclude<ScanTarget, 'list'> | null;
  onChange: (target: ScanTarget | null) => void;
};

export function ScanTargetControl({
  target,
  onChange,
}: ScanTargetControlProps) {
  const isAdding = target === 'pantry' || target === 'reserve';
  const mode = isAdding ? 'add' : (target ?? 'find');
  return (
    <>
      <SegmentedControl
        label={t`What a scan does`}
        options={getModeOptions()}
        value={mode}
        onChange={nextMode => {
          if (nextMode !== mode) onChange(TARGETS_BY_MODE[nextMode]);
        }}
      />
      {isAdding && (
        <SegmentedControl
          label={t`Where scanned packs go`}
          options={getDestinationOptions()}
          value={target}
          onChange={onChange}
        />
      )}
    </>
  );
}
