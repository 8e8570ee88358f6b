import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../components/Notice';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { LookupStatus } from '../../navigation/routes';
import type { LookupFailure } from '../../services/productLookup/ProductLookupService';

/** Names the source and links to its licences. */
const CREDIT_URL = 'https://world.openfoodfacts.org/terms-of-use';

const FAILURE_TITLES: Record<LookupFailure | 'storeCode', string> = {
  storeCode: 'That’s a shop’s own label',
  notFound: 'We couldn’t find that product',
  timeout: 'The lookup took too long',
  offline: 'You’re offline',
  rateLimited: 'Too many lookups just now',
  malformed: 'We couldn’t read the lookup’s answer',
  serverError: 'The lookup service isn’t working',
};

export function LookupNotice({ status }: { status: LookupStatus }) {
  const openLink = useOpenLink();

  if (status !== 'found') {
    return (
      <Notice
        announced
        tone="warning"
        icon={status === 'offline' ? WifiOff : ScanBarcode}
        title={FAILURE_TITLES[status]}
        text="Only the barcode is filled in. Add the rest, and the next scan will know it."
      />
    );
  }

  return (
    <Notice
      tone="neutral"
      title="Details from Open Food Facts"
      text="Open Database License (ODbL)"
      action={{ label: 'View source', onPress: () => openLink(CREDIT_URL) }}
    />
  );
}
