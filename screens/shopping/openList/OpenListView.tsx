import { useState } from 'react';
import { TabScreen } from '../../../components/Screen';
import { getOpenList } from '../../../domain/shopping/listOperations';
import { formatListText } from '../../../i18n/shoppingList';
import type { AppState } from '../../../store/AppState';
import {
  selectCurrency,
  selectRecords,
} from '../../../store/selectors/records';
import { selectAisles } from '../../../store/selectors/shopping';
import { type EditTarget, LineEditor } from '../lineEditor/LineEditor';
import { ShoppingHeader } from '../ShoppingHeader';
import { ConfirmBar } from './ConfirmBar';
import { LineList } from './LineList';
import { ListActions } from './ListActions';

const selectSharedText = (state: AppState) =>
  formatListText(
    getOpenList(selectRecords(state)),
    selectAisles(state),
    selectCurrency(state),
  );

export function OpenListView() {
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  return (
    <TabScreen
      scrollable={false}
      header={
        <ShoppingHeader
          actions={<ListActions selectSharedText={selectSharedText} />}
        />
      }
      footer={<ConfirmBar />}
    >
      <LineList onEdit={setEditTarget} />
      {editTarget && (
        <LineEditor target={editTarget} onClose={() => setEditTarget(null)} />
      )}
    </TabScreen>
  );
}
