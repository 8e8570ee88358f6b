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

/**
 * The screens of a household that is set up. Those that only edit are behind `WriteAccessGate`.
 * With Metro's inline requires, `getComponent` loads a screen's module when it first opens.
 */
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
      <Stack.Screen name="Calories" getComponent={() => CaloriesScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="HistoryWeek" getComponent={() => HistoryWeekScreen} />
      <Stack.Screen name="UseSoon" getComponent={() => UseSoonScreen} />
      <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
      <Stack.Screen name="Locations" getComponent={() => LocationsScreen} />
      <Stack.Screen name="InShop" getComponent={() => InShopScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen
        name="ReminderSettings"
        getComponent={() => ReminderSettingsScreen}
      />
      <Stack.Screen
        name="BackupImport"
        getComponent={() => BackupImportScreen}
      />
      <Stack.Screen
        name="DeletedItems"
        getComponent={() => DeletedItemsScreen}
      />
      <Stack.Screen
        name="DamagedRecords"
        getComponent={() => DamagedRecordsScreen}
      />
      <Stack.Screen name="EraseData" getComponent={() => EraseDataScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen
        name="LegalDocument"
        getComponent={() => LegalDocumentScreen}
      />
      <Stack.Screen
        name="Paywall"
        getComponent={() => SubscribeScreen}
        options={{ animation: 'slide_from_bottom' }}
      />

      <Stack.Group screenLayout={renderWriteAccessGate}>
        <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
        <Stack.Screen name="CloseGap" getComponent={() => CloseGapScreen} />
        <Stack.Screen name="StockCount" getComponent={() => StockCountScreen} />
        <Stack.Screen
          name="Suggestions"
          getComponent={() => SuggestionsScreen}
        />
        <Stack.Screen
          name="SuggestionDetails"
          getComponent={() => SuggestionDetailsScreen}
        />
        <Stack.Screen
          name="BarcodeCamera"
          getComponent={() => BarcodeCameraScreen}
        />
        <Stack.Screen name="AisleOrder" getComponent={() => AisleOrderScreen} />
        <Stack.Screen
          name="AddListLine"
          getComponent={() => AddListLineScreen}
        />
        <Stack.Screen
          name="ReceiptCamera"
          getComponent={() => ReceiptCameraScreen}
        />
        <Stack.Screen
          name="PasteReceipt"
          getComponent={() => PasteReceiptScreen}
        />
        <Stack.Screen
          name="ReceiptMatches"
          getComponent={() => ReceiptMatchesScreen}
        />
        <Stack.Screen name="PutAway" getComponent={() => PutAwayScreen} />
        <Stack.Screen name="CloseWeek" getComponent={() => CloseWeekScreen} />
        <Stack.Screen
          name="EmergencyEditor"
          getComponent={() => EmergencyEditorScreen}
        />
        <Stack.Screen
          name="HouseholdEditor"
          getComponent={() => HouseholdEditorScreen}
        />
        <Stack.Screen
          name="CurrencyPicker"
          getComponent={() => CurrencyPickerScreen}
        />
        <Stack.Screen
          name="SpreadsheetImport"
          getComponent={() => SpreadsheetImportScreen}
        />
      </Stack.Group>

      <Stack.Group
        screenLayout={renderWriteAccessGate}
        screenOptions={SHEET_OPTIONS}
      >
        <Stack.Screen
          name="AddItemMenu"
          getComponent={() => AddItemMenuScreen}
        />
        <Stack.Screen name="MoveStock" getComponent={() => MoveStockScreen} />
        <Stack.Screen
          name="AdjustStock"
          getComponent={() => AdjustStockScreen}
        />
        <Stack.Screen
          name="BatchEditor"
          getComponent={() => BatchEditorScreen}
        />
        <Stack.Screen
          name="RiskRemoval"
          getComponent={() => RiskRemovalScreen}
        />
        <Stack.Screen
          name="LocationEditor"
          getComponent={() => LocationEditorScreen}
        />
        <Stack.Screen name="ShopDate" getComponent={() => ShopDateScreen} />
        <Stack.Screen name="DailyNeed" getComponent={() => DailyNeedScreen} />
        <Stack.Screen
          name="WaterEditor"
          getComponent={() => WaterEditorScreen}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
