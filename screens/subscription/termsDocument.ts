import { plural, t } from '@lingui/core/macro';
import { FREE_PERIOD_DAYS } from '../../domain/access/access';
import { IS_APP_STORE } from '../common/subscription/storeName';
import { getContactSection, type LegalDocument } from './legalDocument';

export const getTermsDocument = (): LegalDocument => ({
  title: t`Terms of use`,
  headline: t`The terms, in plain words`,
  summary: IS_APP_STORE
    ? t`Putby is licensed to you for planning your own household’s food and supplies. These terms apply alongside Apple’s standard Licensed Application End User License Agreement.`
    : t`Putby is licensed to you for planning your own household’s food and supplies. These terms apply alongside the Google Play Terms of Service.`,
  sections: [
    {
      heading: t`The subscription`,
      paragraphs: [
        plural(FREE_PERIOD_DAYS, {
          one: 'Putby works for # day after you first set it up, unless you have already had a trial or a plan.',
          other:
            'Putby works for # days after you first set it up, unless you have already had a trial or a plan.',
        }),
        IS_APP_STORE
          ? t`After that, making changes needs Putby Monthly, a subscription billed each month through the App Store at the price shown before you confirm.`
          : t`After that, making changes needs Putby Monthly, a subscription billed each month through Google Play at the price shown before you confirm.`,
        IS_APP_STORE
          ? t`If the App Store offers you a free trial, its length is shown with the price. The trial becomes a paid plan when it ends, and the plan renews automatically each month until you cancel.`
          : t`If Google Play offers you a free trial, its length is shown with the price. The trial becomes a paid plan when it ends, and the plan renews automatically each month until you cancel.`,
      ],
    },
    {
      heading: t`Canceling and refunds`,
      paragraphs: [
        IS_APP_STORE
          ? t`Cancel under Subscriptions in the App Store, at least 24 hours before the trial or the month ends, to avoid the next payment. Deleting the app or erasing your data doesn’t cancel your plan.`
          : t`Cancel under Subscriptions in Google Play, at least 24 hours before the trial or the month ends, to avoid the next payment. Deleting the app or erasing your data doesn’t cancel your plan.`,
        IS_APP_STORE
          ? t`Apple handles refunds and tells you about any change of price. On a new phone with the same store account, tap Restore to get your plan back.`
          : t`Google handles refunds and tells you about any change of price. On a new phone with the same store account, tap Restore to get your plan back.`,
      ],
    },
    {
      heading: t`When a plan ends`,
      paragraphs: [
        t`Putby becomes read-only. Nothing is deleted, and you can still view, export or erase everything.`,
      ],
    },
    {
      heading: t`Your records`,
      paragraphs: [
        t`Your records are yours, and we hold no copy. We can’t recover them if the phone is lost or the app is deleted, and your phone’s own backup may not have them, so export a backup from time to time.`,
      ],
    },
    {
      heading: t`Food safety`,
      paragraphs: [
        t`Putby is a planning aid. Its goals, shelf lives, best-before estimates and days of food and water come from what you enter and from general figures. They aren’t food safety, nutrition or medical advice.`,
        t`Always follow the dates, allergen information and storage instructions on the pack, and don’t use anything that looks or smells wrong, or comes from a damaged or bulging container. In an emergency, follow official advice.`,
      ],
    },
    {
      heading: t`Scanned details`,
      paragraphs: [
        t`Product details come from Open Food Facts and its sibling sites, which are written by volunteers and shared under the Open Database License. They can be wrong, and a receipt can be misread, so check before you save.`,
      ],
    },
    {
      heading: t`Our responsibility`,
      paragraphs: [
        t`Putby is provided as is. As far as the law allows, we aren’t liable for spoiled food, lost records or decisions made from its estimates. Nothing here takes away your rights as a consumer.`,
      ],
    },
    getContactSection(),
  ],
});
