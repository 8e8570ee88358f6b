import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreOffer = {
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** The ISO 8601 length of the free period, such as `P1W`. Absent when the account is not eligible for one. */
  trialPeriod?: string;
  /** Google Play only. Absent for the base plan. */
  offerId?: string;
  /** Google Play only. The App Store applies the introductory offer itself. */
  offerToken?: string;
};

/** A purchase with a verified signature. Times are Unix epoch milliseconds. */
export type StorePurchase = {
  /** `current` means that the store grants access now. Google Play reports only `current` and `pending`. */
  state: 'current' | 'pending' | 'expired' | 'revoked';
  /** Absent when the App Store's renewal information is unavailable. */
  willAutoRenew?: boolean;
  // The remaining fields are App Store only.
  periodEndsAtMs?: number;
  gracePeriodEndsAtMs?: number;
  isInBillingRetry?: boolean;
  isIntroductoryOffer?: boolean;
};

export type StorePurchaseResult = {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  /** Present when `status` is `completed`. */
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  getOffers(productId: string): Promise<StoreOffer[]>;
  getPurchases(productId: string): Promise<StorePurchase[]>;
  purchaseSubscription(
    productId: string,
    offerToken: string | null,
  ): Promise<StorePurchaseResult>;
  /** Shows a sign-in prompt on iOS. Does nothing on Android, where `getPurchases` is sufficient. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(productId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
