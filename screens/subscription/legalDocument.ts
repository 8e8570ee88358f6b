import { t } from '@lingui/core/macro';
import { IS_APP_STORE } from '../common/subscription/storeName';

export type LegalDocument = {
  title: string;
  headline: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export const getContactSection = () => ({
  heading: t`Questions`,
  paragraphs: [
    IS_APP_STORE
      ? t`Use the support details on Putby’s page in the App Store.`
      : t`Use the support details on Putby’s page in Google Play.`,
  ],
});
