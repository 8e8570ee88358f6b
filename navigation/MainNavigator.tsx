import type { ReactNode } from 'react';
import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { CaloriesScreen } from '../screens/calories/CaloriesScreen';
import { CloseGapScreen } from '../screens/calories/CloseGapScreen';
import { DailyNeedScreen } from '../screens/calories/DailyNeedScreen';
import { CloseWeekScreen } from '../screens/closeWeek/CloseWeekScreen';
import { EmergencyEditorScreen } from '../screens/emergency/EmergencyEditorScreen';
import { WaterEditorScreen } from '../screens/emergency/WaterEditorScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HistoryWeekScreen } from '../screens/history/HistoryWeekScreen';
import { AddItemMenuScreen } from '../screens/inventory/AddItemMenuScreen';
import { AdjustStockScreen } from '../screens/item/AdjustStockScreen';
import { BatchEditorScreen } from '../screens/item/BatchEditorScreen';
import { ItemDetailScreen } from '../screens/item/ItemDetailScreen';
import { MoveStockScreen } from '../screens/item/MoveStockScreen';
import { RiskRemovalScreen } from '../screens/item/RiskRemovalScreen';
import { LocationEditorScreen } from '../screens/locations/LocationEditorScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { DamagedRecordsScreen } from '../screens/recovery/DamagedRecordsScreen';
import { BarcodeCameraScreen } from '../screens/scanning/BarcodeCameraScreen';
import { PasteReceiptScreen } from '../screens/scanning/PasteReceiptScreen';
import { ReceiptMatchesScreen } from '../screens/scanning/ReceiptMatchesScreen';
import { ReceiptCameraScreen } from '../screens/scanning/ReceiptCameraScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CurrencyPickerScreen } from '../screens/settings/CurrencyPickerScreen';
import { DeletedItemsScreen } from '../screens/settings/DeletedItemsScreen';
import { EraseDataScreen } from '../screens/settings/EraseDataScreen';
import { HouseholdEditorScreen } from '../screens/settings/HouseholdEditorScreen';
import { ReminderSettingsScreen } from '../screens/settings/ReminderSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AddListLineScreen } from '../screens/shopping/AddListLineScreen';
import { AisleOrderScreen } from '../screens/shopping/AisleOrderScreen';
import { InShopScreen } from '../screens/shopping/InShopScreen';
import { PutAwayScreen } from '../screens/shopping/PutAwayScreen';
import { ShopDateScreen } from '../screens/shopping/ShopDateScreen';
import { SpreadsheetImportScreen } from '../screens/spreadsheet/SpreadsheetImportScreen';
import { StockCountScreen } from '../screens/stockCount/StockCountScreen';
import { LegalDocumentScreen } from '../screens/subscription/LegalDocumentScreen';
import { SubscribeScreen } from '../screens/subscription/SubscribeScreen';
import { SuggestionDetailsScreen } from '../screens/suggestions/SuggestionDetailsScreen';
import { SuggestionsScreen } from '../screens/suggestions/SuggestionsScreen';
import { UseSoonScreen } from '../screens/useSoon/UseSoonScreen';
import { WriteAccessGate } from '../screens/subscription/WriteAccessGate';
import { SHEET_OPTIONS, Stack, STACK_OPTIONS } from './stack';
import { BottomTabs } from './BottomTabs';

function renderWriteAccessGate({ children }: { children: ReactNode }) {
  return <WriteAccessGate>{children}</WriteAccessGate>;
}

/** The screens of a household that is set up. Those that only edit are behind `WriteAccessGate`. */
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Calories" component={CaloriesScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="HistoryWeek" component={HistoryWeekScreen} />
      <Stack.Screen name="UseSoon" component={UseSoonScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="InShop" component={InShopScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="ReminderSettings"
        component={ReminderSettingsScreen}
      />
      <Stack.Screen name="BackupImport" component={BackupImportScreen} />
      <Stack.Screen name="DeletedItems" component={DeletedItemsScreen} />
      <Stack.Screen name="DamagedRecords" component={DamagedRecordsScreen} />
      <Stack.Screen name="EraseData" component={EraseDataScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen
        name="Paywall"
        component={SubscribeScreen}
        options={{ animation: 'slide_from_bottom' }}
      />

      <Stack.Group screenLayout={renderWriteAccessGate}>
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="CloseGap" component={CloseGapScreen} />
        <Stack.Screen name="StockCount" component={StockCountScreen} />
        <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        <Stack.Screen
          name="SuggestionDetails"
          component={SuggestionDetailsScreen}
        />
        <Stack.Screen name="BarcodeCamera" component={BarcodeCameraScreen} />
        <Stack.Screen name="AisleOrder" component={AisleOrderScreen} />
        <Stack.Screen name="AddListLine" component={AddListLineScreen} />
        <Stack.Screen name="ReceiptCamera" component={ReceiptCameraScreen} />
        <Stack.Screen name="PasteReceipt" component={PasteReceiptScreen} />
        <Stack.Screen name="ReceiptMatches" component={ReceiptMatchesScreen} />
        <Stack.Screen name="PutAway" component={PutAwayScreen} />
        <Stack.Screen name="CloseWeek" component={CloseWeekScreen} />
        <Stack.Screen
          name="EmergencyEditor"
          component={EmergencyEditorScreen}
        />
        <Stack.Screen
          name="HouseholdEditor"
          component={HouseholdEditorScreen}
        />
        <Stack.Screen name="CurrencyPicker" component={CurrencyPickerScreen} />
        <Stack.Screen
          name="SpreadsheetImport"
          component={SpreadsheetImportScreen}
        />
      </Stack.Group>

      <Stack.Group
        screenLayout={renderWriteAccessGate}
        screenOptions={SHEET_OPTIONS}
      >
        <Stack.Screen name="AddItemMenu" component={AddItemMenuScreen} />
        <Stack.Screen name="MoveStock" component={MoveStockScreen} />
        <Stack.Screen name="AdjustStock" component={AdjustStockScreen} />
        <Stack.Screen name="BatchEditor" component={BatchEditorScreen} />
        <Stack.Screen name="RiskRemoval" component={RiskRemovalScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="ShopDate" component={ShopDateScreen} />
        <Stack.Screen name="DailyNeed" component={DailyNeedScreen} />
        <Stack.Screen name="WaterEditor" component={WaterEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
