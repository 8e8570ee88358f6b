import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { TabScreen } from '../../../components/Screen';
import type { ShoppingLine } from '../../../domain/shopping/shoppingLine';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ShoppingHeader } from '../ShoppingHeader';
import { ConfirmBar } from './ConfirmBar';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { ShareListButton } from './ShareListButton';

export function OpenListView() {
  const navigation = useAppNavigation();
  const [editedLine, setEditedLine] = useState<ShoppingLine | null>(null);
  const headerActions = (
    <>
      <ShareListButton />
      <IconButton
        icon={Plus}
        variant="primary"
        label="Add to list"
        onPress={() => navigation.navigate('AddListLine')}
      />
    </>
  );

  return (
    <TabScreen
      scrollable={false}
      header={<ShoppingHeader actions={headerActions} />}
      footer={<ConfirmBar />}
    >
      <LineList onEditLine={setEditedLine} />
      {editedLine && (
        <LineSheet line={editedLine} onClose={() => setEditedLine(null)} />
      )}
    </TabScreen>
  );
}
