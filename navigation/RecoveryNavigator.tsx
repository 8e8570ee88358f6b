import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { EraseDataScreen } from '../screens/settings/EraseDataScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function RecoveryNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
      <Stack.Screen name="BackupImport" component={BackupImportScreen} />
      <Stack.Screen name="EraseData" component={EraseDataScreen} />
    </Stack.Navigator>
  );
}
