import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { getTotalQuantity } from '../../domain/reserve/reserve';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectItemsById } from '../../store/selectors/records';
import { BatchList } from './BatchList';
import { GoalCard } from '../common/items/GoalCard';
import { ItemFacts } from './ItemFacts';
import { LocationSummary } from './LocationSummary';
import { RiskNotices } from './RiskNotices';
import { StockCards } from './StockCards';

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const item = useAppSelector(state => selectItemsById(state).get(itemId));

  if (!item || item.archived) {
    return (
      <StackScreen
        hasInputs={false}
        header={<StackHeader title={item?.name} onBack={navigation.goBack} />}
      >
        <EmptyView
          title={t`This item was deleted`}
          text={t`It no longer counts toward your reserve.`}
        />
      </StackScreen>
    );
  }

  const hasStock = getTotalQuantity(item) > 0;
  const openEditor = () => navigation.navigate('ItemEditor', { itemId });
  const openAdjustSheet = (reason: 'used' | 'bought') =>
    navigation.navigate('AdjustStock', { itemId, reason });

  return (
    <StackScreen
      hasInputs={false}
      header={
        <StackHeader
          title={item.name}
          onBack={navigation.goBack}
          action={
            <IconButton icon={Pencil} label={t`Edit`} onPress={openEditor} />
          }
        />
      }
      footer={
        hasStock && (
          <Button
            label={t`Move stock`}
            icon={ArrowLeftRight}
            onPress={() => navigation.navigate('MoveStock', { itemId })}
          />
        )
      }
    >
      <GoalCard item={item} />
      {item.weeklyUse === 0 && !item.isLongTerm && (
        <Notice
          tone="neutral"
          text={t`Not on your shopping list yet`}
          action={{ label: t`Set weekly use`, onPress: openEditor }}
        />
      )}
      <RiskNotices item={item} />
      <StockCards item={item} />
      <ButtonRow>
        {hasStock && (
          <Button
            label={t`Used some`}
            variant="secondary"
            size="compact"
            onPress={() => openAdjustSheet('used')}
          />
        )}
        <Button
          label={t`Bought some`}
          variant="secondary"
          size="compact"
          onPress={() => openAdjustSheet('bought')}
        />
      </ButtonRow>
      <LocationSummary item={item} />
      <ItemFacts item={item} />
      <BatchList item={item} area="pantry" />
      <BatchList item={item} area="reserve" />
    </StackScreen>
  );
}
