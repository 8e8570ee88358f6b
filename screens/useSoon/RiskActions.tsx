import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { Item } from '../../domain/items/item';
import type { RiskStatus } from '../../domain/stock/risk';
import { calculateBringForwardQuantity } from '../../domain/stock/riskOperations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectEatingStart } from '../../store/selectors/expiring';
import { selectToday } from '../../store/selectors/records';

type RiskActionsProps = { item: Item; status: RiskStatus };

/** The actions that clear one warning of `item`. Each opens with its amount filled in. */
export function RiskActions({ item, status }: RiskActionsProps) {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const eatingStartsOn = useAppSelector(selectEatingStart);
  const { id: itemId, name: itemName } = item;
  const bringForwardQuantity =
    status === 'atRisk'
      ? calculateBringForwardQuantity(item, today, eatingStartsOn)
      : 0;
  const openRemoval = (reason: 'used' | 'discarded') =>
    navigation.navigate('RiskRemoval', { itemId, status, reason });

  return (
    <ButtonRow>
      <Button
        label={t({ message: 'Used', context: 'button: this stock was eaten' })}
        aria-label={t`Used ${itemName}`}
        variant="secondary"
        size="compact"
        onPress={() => openRemoval('used')}
      />
      <Button
        label={t({ message: 'Discard', context: 'throw food away' })}
        aria-label={t`Discard ${itemName}`}
        variant="secondary"
        size="compact"
        onPress={() => openRemoval('discarded')}
      />
      {bringForwardQuantity > 0 && (
        <Button
          label={t({
            message: 'Bring forward',
            comment:
              'Short button that moves stock from the reserve to the pantry',
          })}
          aria-label={t`Bring forward ${itemName}`}
          variant="secondary"
          size="compact"
          onPress={() =>
            navigation.navigate('MoveStock', {
              itemId,
              source: 'reserve',
              quantity: bringForwardQuantity,
            })
          }
        />
      )}
    </ButtonRow>
  );
}
