import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { ListRow } from './ListRow';
import { TabScreen } from './Screen';
import { ScreenList } from './ScreenList';

test('renders the visible rows of a long list and no others', async () => {
  const names = Array.from({ length: 2000 }, (_, index) => `Item ${index}`);
  render(
    <TabScreen scrollable={false}>
      <ScreenList
        data={names}
        renderItem={({ item }) => <ListRow title={item} />}
      />
    </TabScreen>,
  );
  expect(await screen.findByText('Item 8')).toBeOnTheScreen();
  expect(screen.queryByText('Item 1999')).toBeNull();
});

test('does not call renderItem for an index beyond the end of data', async () => {
  render(
    <TabScreen scrollable={false}>
      <ScreenList
        data={[{ name: 'Rice' }]}
        renderItem={({ item }) => <ListRow title={item.name} />}
      />
    </TabScreen>,
  );
  await screen.findByText('Rice');
  const { renderItem } = screen.UNSAFE_getByType(FlashList).props;
  expect(renderItem({ item: undefined, index: 1 })).toBeNull();
});
