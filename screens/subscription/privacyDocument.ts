import { t } from '@lingui/core/macro';
import { IS_APP_STORE } from '../common/subscription/storeName';
import { getContactSection, type LegalDocument } from './legalDocument';

export const getPrivacyDocument = (): LegalDocument => ({
  title: t`Privacy`,
  headline: t`Your records stay with you`,
  summary: t`Putby has no account, no server of its own and no ads. We can’t see what you store, buy or eat.`,
  sections: [
    {
      heading: t`What Putby keeps`,
      paragraphs: [
        t`Your household, items, shopping lists, history, emergency food and settings are saved on this phone. Putby sends them nowhere.`,
        IS_APP_STORE
          ? t`If you back up your iPhone to iCloud or a computer, or transfer it to a new iPhone, your records go with it. Apple’s terms cover that copy, and you can leave Putby out in your iCloud backup settings.`
          : t`On Android 9 or later, your records go with you when you transfer to a new phone. They are in your phone’s Google backup only when it is end-to-end encrypted, which needs a screen lock, and only up to Google’s limit of 25 MB.`,
        t`To keep a copy of your own, or to move to a different kind of phone, export a backup from Settings.`,
      ],
    },
    {
      heading: t`Barcode lookups`,
      paragraphs: [
        t`When you look up a barcode, Putby sends its number to Open Food Facts, a free product database. As with any web request, the site also sees your IP address, and the app’s name and version. None of your records are sent.`,
        t`If the product isn’t a food, the request may be passed to a sibling site: Open Beauty Facts, Open Pet Food Facts or Open Products Facts. Each site’s own privacy policy applies. You can always add an item by hand instead.`,
      ],
    },
    {
      heading: t`Camera and receipts`,
      paragraphs: [
        t`The camera is used only while a scanner is open. A receipt photo is deleted as soon as it has been read, and never goes into your photo library. If you choose a photo, Putby sees only that one and leaves it where it is. Putby keeps a receipt’s product lines, date and total so that it isn’t counted twice, and remembers the lines you correct so that it can match them next time.`,
        IS_APP_STORE
          ? t`Barcodes and receipts are read by your iPhone’s own software. No picture or receipt text leaves the phone.`
          : t`Barcodes and receipts are read by Google’s ML Kit, on the phone. No picture or receipt text leaves it. ML Kit is built to send Google usage metrics: details of the phone and the app, an identifier for this installation, timings and error codes. Google offers no way to turn these off. Putby removes the part that sends them, but can’t promise that none reach Google.`,
      ],
    },
    {
      heading: t`Your subscription`,
      paragraphs: [
        IS_APP_STORE
          ? t`Apple takes the payment, under its own privacy policy. Putby asks the App Store for the price and whether your plan is active, and keeps the answer on this phone so that it works offline. The app never sees your name or card details.`
          : t`Google takes the payment, under its own privacy policy. Putby asks Google Play for the price and whether your plan is active, and keeps the answer on this phone so that it works offline. The app never sees your name or card details.`,
      ],
    },
    {
      heading: t`Reminders`,
      paragraphs: [
        t`The weekly reminder is scheduled on this phone, and only if you turn it on. No server is involved.`,
      ],
    },
    {
      heading: t`Exporting and importing`,
      paragraphs: [
        t`A backup, spreadsheet or shopping list goes only where you choose to send it. Exported files aren’t encrypted, so keep them somewhere you trust. When you share a file, a copy stays in Putby’s temporary files until a later export or your phone clears it.`,
        t`A file you import is read on the phone and isn’t uploaded.`,
      ],
    },
    {
      heading: t`Deleting your data`,
      paragraphs: [
        t`Erase all data, in Settings, removes your records. Putby then remembers only your subscription status and the dates it needs to check it, such as when you first set it up. Deleting the app removes those too. An earlier backup of your phone keeps its copy until that backup is replaced or deleted.`,
      ],
    },
    getContactSection(),
  ],
});
