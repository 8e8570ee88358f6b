import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { HouseholdSetupScreen } from '../screens/onboarding/HouseholdSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { LegalDocumentScreen } from '../screens/subscription/LegalDocumentScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="HouseholdSetup" component={HouseholdSetupScreen} />
      <Stack.Screen name="BackupImport" component={BackupImportScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
