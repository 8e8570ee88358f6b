import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ScanTarget } from './useScanTally';

const MODE_OPTIONS = [
  { value: 'find', label: 'Find' },
  { value: 'add', label: 'Add stock' },
  { value: 'use', label: 'Use stock' },
] as const;

const AREA_OPTIONS = [
  { value: 'pantry', label: 'To pantry' },
  { value: 'reserve', label: 'To reserve' },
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
        label="What a scan does"
        options={MODE_OPTIONS}
        value={mode}
        onChange={nextMode => {
          if (nextMode !== mode) onChange(TARGETS_BY_MODE[nextMode]);
        }}
      />
      {isAdding && (
        <SegmentedControl
          label="Add to"
          options={AREA_OPTIONS}
          value={target}
          onChange={onChange}
        />
      )}
    </>
  );
}
