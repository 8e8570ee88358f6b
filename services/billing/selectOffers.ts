import type { StoreOffer } from '../../specs/NativeBilling';

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

export type SelectedOffers = {
  baseOffer: StoreOffer;
  /** Null when the account is not eligible for a free trial. */
  trial: { offer: StoreOffer; dayCount: number } | null;
};

/** Converts an ISO 8601 period such as `P1W` or `P7D` to days. */
function parseDayCount(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, unitCount, unit = '']) =>
      dayCount + Number(unitCount) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

/** On the App Store, one offer is both the base offer and the trial. */
export function selectOffers(offers: StoreOffer[]): SelectedOffers {
  const baseOffer = offers.find(offer => offer.offerId === undefined);
  if (!baseOffer) {
    throw new Error(`None of the ${offers.length} offers is a base plan.`);
  }
  const trial = offers
    .map(offer => ({ offer, dayCount: parseDayCount(offer.trialPeriod ?? '') }))
    .find(({ dayCount }) => dayCount > 0);
  return { baseOffer, trial: trial ?? null };
}
