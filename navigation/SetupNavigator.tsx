import { useAppSelector } from '../hooks/useAppSelector';
import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { HouseholdSetupScreen } from '../screens/onboarding/HouseholdSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { RepeatSetupScreen } from '../screens/recovery/RepeatSetupScreen';
import { LegalDocumentScreen } from '../screens/subscription/LegalDocumentScreen';
import { selectNeedsSetup } from '../store/selectors/damage';
import { Stack, STACK_OPTIONS } from './stack';

export function SetupNavigator() {
  const needsSetup = useAppSelector(selectNeedsSetup);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="Welcome"
        component={needsSetup ? RepeatSetupScreen : WelcomeScreen}
      />
      <Stack.Screen name="HouseholdSetup" component={HouseholdSetupScreen} />
      <Stack.Screen name="BackupImport" component={BackupImportScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
