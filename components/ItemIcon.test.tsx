import { render, screen } from '@testing-library/react-native';
import Can from 'lucide-react-native/icons/can';
import Fish from 'lucide-react-native/icons/fish';
import Package from 'lucide-react-native/icons/package';
import Utensils from 'lucide-react-native/icons/utensils';
import { SUGGESTION_CATALOG } from '../domain/catalog/suggestions';
import { IconTile } from './IconTile';
import { ItemIcon } from './ItemIcon';
import { getItemIcon } from './itemIcons';

test('has an icon for every catalogue entry', () => {
  const entriesWithoutIcon = SUGGESTION_CATALOG.filter(
    suggestion => !getItemIcon(suggestion)?.icon,
  );
  expect(entriesWithoutIcon).toEqual([]);
});

test.each([
  ['the name', 'Tuna', 'Canned', 'food', Fish, 'info'],
  ['the last word', 'Smoked sardines', 'Canned', 'food', Fish, 'info'],
  ['the category', 'Artichoke hearts', 'Canned', 'food', Can, 'accent'],
  ['the food kind', 'Kimchi', 'Cellar', 'food', Utensils, 'neutral'],
  ['the supply kind', 'Dishwasher salt', 'Other', 'supply', Package, 'neutral'],
])('resolves the icon by %s', (_source, name, category, kind, icon, tone) => {
  render(<ItemIcon item={{ name, category, kind }} size={32} />);
  expect(screen.UNSAFE_getByType(IconTile).props).toEqual({
    icon,
    tone,
    size: 32,
  });
});
