import { t } from '@lingui/core/macro';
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

const getBenefits = () =>
  [
    {
      icon: ShoppingBasket,
      tone: 'accent',
      title: t`Shop as usual`,
      caption: t`One list, plus a little extra`,
    },
    {
      icon: Sprout,
      tone: 'primary',
      title: t`Watch your reserve grow`,
      caption: t`3 to 12 months of your food`,
    },
    {
      icon: Repeat,
      tone: 'warning',
      title: t`Keep it fresh`,
      caption: t`Eat the oldest packs first`,
    },
  ] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const isCompact = useIsShortWindow();
  return (
    <StackScreen
      footer={
        <>
          <Button
            label={t`Get started`}
            onPress={() => navigation.navigate('HouseholdSetup')}
          />
          <Button
            label={t`Restore from a backup`}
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
            {t`Welcome to Putby`}
          </Text>
          <Text color="textSecondary" className="text-center">
            {t`Put a little food by, every week.`}
          </Text>
        </View>
        <RowGroup>
          {getBenefits().map(({ icon, tone, title, caption }) => (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              caption={caption}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="textSecondary" className="text-center">
          {t`No account. Your data stays with your phone.`}
        </Text>
      </View>
    </StackScreen>
  );
}
