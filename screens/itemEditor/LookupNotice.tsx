import { t } from '@lingui/core/macro';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../components/Notice';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { LookupStatus } from '../../navigation/routes';
import type { LookupFailure } from '../../services/productLookup/ProductLookupService';

/** Names the source and links to its licences. */
const CREDIT_URL = 'https://world.openfoodfacts.org/terms-of-use';

const getFailureTitles = (): Record<LookupFailure | 'storeCode', string> => ({
  storeCode: t`That’s a store’s own label`,
  notFound: t`We couldn’t find that product`,
  timeout: t`The lookup took too long`,
  offline: t`You’re offline`,
  rateLimited: t`Too many lookups just now`,
  malformed: t`We couldn’t read the lookup’s answer`,
  serverError: t`The lookup service isn’t working`,
});

export function LookupNotice({ status }: { status: LookupStatus }) {
  const openLink = useOpenLink();

  if (status !== 'found') {
    return (
      <Notice
        announced
        tone="warning"
        icon={status === 'offline' ? WifiOff : ScanBarcode}
        title={getFailureTitles()[status]}
        text={t`Only the barcode is filled in. Add the rest, and the next scan will know it.`}
      />
    );
  }

  return (
    <Notice
      tone="neutral"
      title={t`Details from Open Food Facts`}
      text={t`Open Database License (ODbL)`}
      action={{ label: t`View source`, onPress: () => openLink(CREDIT_URL) }}
    />
  );
}
