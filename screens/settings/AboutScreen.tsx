import { t } from '@lingui/core/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import appConfig from '../../app.json';
import { EmptyView } from '../../components/EmptyView';
import { Icon } from '../../components/Icon';
import { JarShelf } from '../../components/JarShelf';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ScreenProps } from '../../navigation/routes';
import { getCredits } from './credits';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const openLink = useOpenLink();
  const openDocument = (document: 'privacy' | 'terms') =>
    navigation.navigate('LegalDocument', { document });

  return (
    <StackScreen
      header={<StackHeader title={t`About`} onBack={navigation.goBack} />}
    >
      <EmptyView
        illustration={<JarShelf width={180} />}
        title={appConfig.displayName}
        text={t`Version ${{ version: appConfig.version }}`}
      />
      <RowGroup>
        <SettingsRow
          icon={ShieldCheck}
          title={t`Privacy`}
          chevron
          onPress={() => openDocument('privacy')}
        />
        <SettingsRow
          icon={FileText}
          title={t`Terms of use`}
          chevron
          onPress={() => openDocument('terms')}
        />
      </RowGroup>
      <SettingsGroup title={t`With thanks to`}>
        {getCredits().map(({ title, caption, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            caption={caption}
            indicator={
              <Icon icon={ExternalLink} color="textSecondary" size={18} />
            }
            onPress={() => openLink(url)}
          />
        ))}
      </SettingsGroup>
    </StackScreen>
  );
}
