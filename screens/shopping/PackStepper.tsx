import { t } from '@lingui/core/macro';
import { NumberStepper } from '../../components/NumberStepper';
import { getSectionTitle } from '../../i18n/shoppingList';
import { MAX_PACK_COUNT } from '../../domain/limits';
import {
  getLineKey,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import { joinLabels } from '../../i18n/lists';

/** Names the group too, because an item can have a line in each. */
export function getLineLabel(line: ShoppingLine): string {
  return joinLabels([line.name, getSectionTitle(line.group)]);
}

type PackStepperProps = {
  line: ShoppingLine;
  onChange: (packCount: number) => void;
};

export function PackStepper({ line, onChange }: PackStepperProps) {
  if (line.hasMixedSizes) return null;
  return (
    <NumberStepper
      // A recycled row must not keep the focus or the typed text of another line.
      key={getLineKey(line)}
      label={t`packs of ${{ lineLabel: getLineLabel(line) }}`}
      value={line.boughtPacks}
      max={Math.max(MAX_PACK_COUNT, line.packs)}
      onChange={onChange}
    />
  );
}
