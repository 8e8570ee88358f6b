import { t } from '@lingui/core/macro';
import { useToast } from '../components/toast/useToast';
import { useServices } from './useServices';

/** Returns a function that opens `url` in the browser, and shows the address when that fails. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const { showError } = useToast();
  return url =>
    void links
      .openUrl(url)
      .catch(() => showError(t`That link couldn’t be opened. Visit ${url}`));
}
