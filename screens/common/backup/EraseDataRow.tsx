import { t } from '@lingui/core/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SettingsRow } from '../../../components/SettingsRow';

export function EraseDataRow({ caption }: { caption?: string }) {
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon={Trash2}
      tone="danger"
      title={t`Erase all data`}
      caption={caption}
      chevron
      onPress={() => navigation.navigate('EraseData')}
    />
  );
}
