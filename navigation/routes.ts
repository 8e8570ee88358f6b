import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/common/dates';
import type { ItemKind } from '../domain/items/categories';
import type { ItemInput } from '../domain/items/item';
import type { LineGroup } from '../domain/shopping/shoppingLine';
import type { StockArea } from '../domain/stock/batch';
import type { LocationFilter } from '../domain/stock/locations';
import type { RiskStatus } from '../domain/stock/risk';
import type { LookupResult } from '../services/productLookup/ProductLookupService';

export type BottomTabRoutes = {
  Dashboard: undefined;
  Food: undefined;
  Supplies: undefined;
  Shopping: undefined;
  Emergency: undefined;
};

/** A `storeCode` is not looked up. */
export type LookupStatus = LookupResult['status'] | 'storeCode';

export type NewItemParams = {
  kind: ItemKind;
  prefill?: Partial<ItemInput>;
  /** Also adds the item to this group of the open list. */
  listGroup?: LineGroup;
  /** Set after a barcode scan, for the editor's notice or credit. */
  lookupStatus?: LookupStatus;
  /** The scanned date of the stock that the item starts with. */
  bestBefore?: CalendarDate | null;
};

export type StackParamList = {
  Welcome: undefined;
  HouseholdSetup: undefined;
  Recovery: undefined;

  Tabs: NavigatorScreenParams<BottomTabRoutes> | undefined;
  Plan: undefined;
  Calories: undefined;
  CloseGap: undefined;
  DailyNeed: undefined;
  History: undefined;
  HistoryWeek: { weekIndex: number };
  UseSoon: undefined;

  AddItemMenu: { kind: ItemKind };
  ItemDetail: { itemId: string };
  ItemEditor: { itemId: string } | NewItemParams;
  MoveStock: { itemId: string; source?: StockArea; quantity?: number };
  AdjustStock: { itemId: string; reason: 'used' | 'bought' };
  BatchEditor: { itemId: string; area: StockArea; batchIndex: number };
  RiskRemoval: {
    itemId: string;
    status: RiskStatus;
    reason: 'used' | 'discarded';
  };
  StockCount: { kind: ItemKind; location?: LocationFilter };
  Locations: undefined;
  LocationEditor: { locationId?: string };
  Suggestions: { kind: ItemKind };
  SuggestionDetails: { suggestionKeys: string[] };
  /** With `checksList`, each scan checks a pack on the open list. */
  BarcodeCamera: { kind: ItemKind; checksList?: boolean };

  InShop: undefined;
  AisleOrder: undefined;
  AddListLine: undefined;
  ReceiptCamera: undefined;
  PasteReceipt: undefined;
  ReceiptMatches: { lines: string[] } | { receiptId: string };
  PutAway: undefined;
  ShopDate: undefined;
  /** `next` is the step that follows the close. */
  CloseWeek: { next?: 'generateList' | 'putAway' } | undefined;

  EmergencyEditor: { emergencyItemId: string } | undefined;
  WaterEditor: undefined;

  Settings: undefined;
  HouseholdEditor: undefined;
  CurrencyPicker: undefined;
  ReminderSettings: undefined;
  BackupImport: undefined;
  SpreadsheetImport: undefined;
  DeletedItems: undefined;
  DamagedRecords: undefined;
  EraseData: undefined;
  About: undefined;

  Paywall: undefined;
  LegalDocument: { document: 'privacy' | 'terms' };
};

export type ScreenProps<Route extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Route>;
