import { Button } from '../../components/Button';
import {
  getLineKey,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import { useActions } from '../../hooks/useActions';

export function BuyInsteadButton({ line }: { line: ShoppingLine }) {
  const { buyInstead } = useActions();
  return (
    <Button
      variant="text"
      size="compact"
      label="Buy instead"
      aria-label={`Buy instead, ${line.name}`}
      className="-mr-3"
      onPress={() => void buyInstead(getLineKey(line))}
    />
  );
}
