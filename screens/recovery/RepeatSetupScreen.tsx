import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { StackScreen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

/** Takes the place of Welcome when the household record was damaged. */
export function RepeatSetupScreen({ navigation }: ScreenProps<'Welcome'>) {
  return (
    <StackScreen
      footer={
        <>
          <Button
            label={t`Set up again`}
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
      <View className="grow justify-center">
        <EmptyView
          illustration={<JarShelf />}
          title={t`Your shelves are still here`}
          text={t`Your household settings couldn’t be read. Enter them again, and you’ll be back to your items, lists and history.`}
        />
      </View>
    </StackScreen>
  );
}
