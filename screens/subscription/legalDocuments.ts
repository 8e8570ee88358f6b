import { Platform } from 'react-native';
import { FREE_PERIOD_DAYS } from '../../domain/access/access';
import type { StackParamList } from '../../navigation/routes';
import { STORE_NAME } from '../common/subscription/storeName';

type LegalDocument = {
  title: string;
  headline: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

const PLATFORM_TEXT =
  Platform.OS === 'ios'
    ? {
        company: 'Apple',
        systemBackup:
          'If you back up your iPhone to iCloud or a computer, or transfer it to a new iPhone, your records go with it. Apple’s terms cover that copy, and you can leave Putby out in your iCloud backup settings.',
        recognition:
          'Barcodes and receipts are read by your iPhone’s own software. No picture or receipt text leaves the phone.',
        storeTerms:
          'Apple’s standard Licensed Application End User License Agreement',
      }
    : {
        company: 'Google',
        systemBackup:
          'On Android 9 or later, your records go with you when you transfer to a new phone. They are in your phone’s Google backup only when it is end-to-end encrypted, which needs a screen lock, and only up to Google’s limit of 25 MB.',
        recognition:
          'Barcodes and receipts are read by Google’s ML Kit, on the phone. No picture or receipt text leaves it. ML Kit is built to send Google usage metrics: details of the phone and the app, an identifier for this installation, timings and error codes. Google offers no way to turn these off. Putby removes the part that sends them, but can’t promise that none reach Google.',
        storeTerms: 'the Google Play Terms of Service',
      };

const CONTACT_SECTION = {
  heading: 'Questions',
  paragraphs: [`Use the support details on Putby’s page in ${STORE_NAME}.`],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  headline: 'Your records stay with you',
  summary:
    'Putby has no account, no server of its own and no adverts. We can’t see what you store, buy or eat.',
  sections: [
    {
      heading: 'What Putby keeps',
      paragraphs: [
        'Your household, items, shopping lists, history, emergency food and settings are saved on this phone. Putby sends them nowhere.',
        PLATFORM_TEXT.systemBackup,
        'To keep a copy of your own, or to move to a different kind of phone, export a backup from Settings.',
      ],
    },
    {
      heading: 'Barcode lookups',
      paragraphs: [
        'When you look up a barcode, Putby sends its number to Open Food Facts, a free product database. As with any web request, the site also sees your IP address, and the app’s name and version. None of your records are sent.',
        'If the product isn’t a food, the request may be passed to a sibling site: Open Beauty Facts, Open Pet Food Facts or Open Products Facts. Each site’s own privacy policy applies. You can always add an item by hand instead.',
      ],
    },
    {
      heading: 'Camera and receipts',
      paragraphs: [
        'The camera is used only while a scanner is open. A receipt photo is deleted as soon as it has been read, and never goes into your photo library. If you choose a photo, Putby sees only that one and leaves it where it is. Putby keeps a receipt’s product lines, date and total so that it isn’t counted twice, and remembers the lines you correct so that it can match them next time.',
        PLATFORM_TEXT.recognition,
      ],
    },
    {
      heading: 'Your subscription',
      paragraphs: [
        `${PLATFORM_TEXT.company} takes the payment, under its own privacy policy. Putby asks ${STORE_NAME} for the price and whether your plan is active, and keeps the answer on this phone so that it works offline. The app never sees your name or card details.`,
      ],
    },
    {
      heading: 'Reminders',
      paragraphs: [
        'The weekly reminder is scheduled on this phone, and only if you turn it on. No server is involved.',
      ],
    },
    {
      heading: 'Exporting and importing',
      paragraphs: [
        'A backup, spreadsheet or shopping list goes only where you choose to send it. Exported files aren’t encrypted, so keep them somewhere you trust. When you share a file, a copy stays in Putby’s temporary files until a later export or your phone clears it.',
        'A file you import is read on the phone and isn’t uploaded.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Erase all data, in Settings, removes your records. Putby then remembers only your subscription status and the dates it needs to check it, such as when you first set it up. Deleting the app removes those too. An earlier backup of your phone keeps its copy until that backup is replaced or deleted.',
      ],
    },
    CONTACT_SECTION,
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms of use',
  headline: 'The terms, in plain words',
  summary: `Putby is licensed to you for planning your own household’s food and supplies. These terms apply alongside ${PLATFORM_TEXT.storeTerms}.`,
  sections: [
    {
      heading: 'The subscription',
      paragraphs: [
        `Putby works for ${FREE_PERIOD_DAYS} days after you first set it up, unless you have already had a trial or a plan. After that, making changes needs Putby Monthly, a subscription billed each month through ${STORE_NAME} at the price shown before you confirm.`,
        `If ${STORE_NAME} offers you a free trial, its length is shown with the price. The trial becomes a paid plan when it ends, and the plan renews automatically each month until you cancel.`,
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        `Cancel under Subscriptions in ${STORE_NAME}, at least 24 hours before the trial or the month ends, to avoid the next payment. Deleting the app or erasing your data doesn’t cancel your plan.`,
        `${PLATFORM_TEXT.company} handles refunds and tells you about any change of price. On a new phone with the same store account, tap Restore to get your plan back.`,
      ],
    },
    {
      heading: 'When a plan ends',
      paragraphs: [
        'Putby becomes read-only. Nothing is deleted, and you can still view, export or erase everything.',
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'Your records are yours, and we hold no copy. We can’t recover them if the phone is lost or the app is deleted, and your phone’s own backup may not have them, so export a backup from time to time.',
      ],
    },
    {
      heading: 'Food safety',
      paragraphs: [
        'Putby is a planning aid. Its goals, shelf lives, best-before estimates and days of food and water come from what you enter and from general figures. They aren’t food safety, nutrition or medical advice.',
        'Always follow the dates, allergen information and storage instructions on the pack, and don’t use anything that looks or smells wrong, or comes from a damaged or bulging container. In an emergency, follow official advice.',
      ],
    },
    {
      heading: 'Scanned details',
      paragraphs: [
        'Product details come from Open Food Facts and its sibling sites, which are written by volunteers and shared under the Open Database License. They can be wrong, and a receipt can be misread, so check before you save.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'Putby is provided as it is. As far as the law allows, we aren’t liable for spoiled food, lost records or decisions made from its estimates. Nothing here takes away your rights as a consumer.',
      ],
    },
    CONTACT_SECTION,
  ],
};

export const LEGAL_DOCUMENTS: Record<
  StackParamList['LegalDocument']['document'],
  LegalDocument
> = { privacy: PRIVACY, terms: TERMS };
