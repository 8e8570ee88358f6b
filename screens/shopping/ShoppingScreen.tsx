import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectActiveItems,
  selectOpenList,
} from '../../store/selectors/records';
import { ConfirmedListView } from './ConfirmedListView';
import { NoItemsView } from './NoItemsView';
import { NoListView } from './NoListView';
import { OpenListView } from './openList/OpenListView';
import { selectCurrentConfirmedList } from '../../store/selectors/shopping';

export function ShoppingScreen() {
  const hasItems = useAppSelector(state => selectActiveItems(state).length > 0);
  const hasOpenList = useAppSelector(state => selectOpenList(state) !== null);
  const confirmedList = useAppSelector(selectCurrentConfirmedList);

  if (!hasItems) return <NoItemsView />;
  if (hasOpenList) return <OpenListView />;
  if (confirmedList) return <ConfirmedListView list={confirmedList} />;
  return <NoListView />;
}
