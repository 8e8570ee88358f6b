import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import {
  getLineKey,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import { useActions } from '../../hooks/useActions';
import { joinLabels } from '../../i18n/lists';

export function BuyInsteadButton({ line }: { line: ShoppingLine }) {
  const { buyInstead } = useActions();
  const label = t`Buy instead`;
  return (
    <Button
      variant="text"
      size="compact"
      label={label}
      aria-label={joinLabels([label, line.name])}
      className="-mr-3"
      onPress={() => void buyInstead(getLineKey(line))}
    />
  );
}
