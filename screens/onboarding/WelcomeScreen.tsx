import { clsx } from 'clsx';
import Repeat from 'lucide-react-native/icons/repeat';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useIsShortWindow } from '../../theme/layout';

const BENEFITS = [
  {
    icon: ShoppingBasket,
    tone: 'accent',
    title: 'Shop as usual',
    caption: 'One list, plus a little extra',
  },
  {
    icon: Sprout,
    tone: 'primary',
    title: 'Watch your reserve grow',
    caption: '3 to 12 months of your food',
  },
  {
    icon: Repeat,
    tone: 'warning',
    title: 'Keep it fresh',
    caption: 'Eat the oldest packs first',
  },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const isCompact = useIsShortWindow();
  return (
    <StackScreen
      footer={
        <>
          <Button
            label="Get started"
            onPress={() => navigation.navigate('HouseholdSetup')}
          />
          <Button
            label="Restore from a backup"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('BackupImport')}
          />
        </>
      }
    >
      <View
        className={clsx('grow justify-center', isCompact ? 'gap-3' : 'gap-5')}
      >
        <JarShelf width={isCompact ? 150 : 280} />
        <View className="gap-2">
          <Text variant="title" className="text-center">
            Welcome to Putby
          </Text>
          <Text color="textSecondary" className="text-center">
            Put a little food by, every week.
          </Text>
        </View>
        <RowGroup>
          {BENEFITS.map(({ icon, tone, title, caption }) => (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              caption={caption}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="textSecondary" className="text-center">
          No account. Your data stays with your phone.
        </Text>
      </View>
    </StackScreen>
  );
}
