import { t } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { countItemsByLocation } from '../../domain/stock/locations';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatItemCount } from '../../i18n/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { selectLocations } from '../../store/selectors/locations';
import { selectActiveItems } from '../../store/selectors/records';

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>) {
  const locations = useAppSelector(selectLocations);
  const itemCounts = countItemsByLocation(useAppSelector(selectActiveItems));

  return (
    <StackScreen
      header={<StackHeader title={t`Locations`} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t`Add location`}
          icon={Plus}
          onPress={() => navigation.navigate('LocationEditor', {})}
        />
      }
    >
      {locations.length === 0 ? (
        <EmptyView
          title={t`Where do you keep things?`}
          text={t`Name places such as Basement, Garage or Freezer. You can then see what’s in each, and count one at a time.`}
        />
      ) : (
        <>
          <RowGroup>
            {locations.map(({ id, name }) => {
              const itemCount = itemCounts.get(id) ?? 0;
              return (
                <SettingsRow
                  key={id}
                  icon={MapPin}
                  title={name}
                  caption={
                    itemCount > 0
                      ? formatItemCount(itemCount)
                      : t`Nothing here yet`
                  }
                  chevron
                  onPress={() =>
                    navigation.navigate('LocationEditor', { locationId: id })
                  }
                />
              );
            })}
          </RowGroup>
          <Text
            variant="caption"
            color="textSecondary"
          >{t`To put stock in a location, count that location, or open an item and tap a batch. New reserve stock goes where you last put that item.`}</Text>
        </>
      )}
    </StackScreen>
  );
}
