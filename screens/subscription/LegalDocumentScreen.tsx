import { View } from 'react-native';
import { StackScreen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { getPrivacyDocument } from './privacyDocument';
import { getTermsDocument } from './termsDocument';

export function LegalDocumentScreen({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>) {
  const { title, headline, summary, sections } =
    route.params.document === 'privacy'
      ? getPrivacyDocument()
      : getTermsDocument();
  return (
    <StackScreen
      header={<StackHeader title={title} onBack={navigation.goBack} />}
    >
      <View className="gap-2 rounded-card bg-primary-subtle p-4">
        <Text variant="subtitle" color="primary">
          {headline}
        </Text>
        <Text>{summary}</Text>
      </View>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-3">
          <SectionTitle title={heading} />
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </StackScreen>
  );
}
