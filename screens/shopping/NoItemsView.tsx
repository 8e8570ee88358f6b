import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { TabScreen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ReadOnlyBanner } from '../common/subscription/ReadOnlyBanner';
import { ShoppingHeader } from './ShoppingHeader';

export function NoItemsView() {
  const navigation = useAppNavigation();
  return (
    <TabScreen header={<ShoppingHeader />}>
      <ReadOnlyBanner />
      <View className="grow justify-center">
        <EmptyView
          title={t`Your list starts with your food`}
          text={t`Add what you eat, and Putby writes each week’s list for you.`}
        >
          <Button
            label={t`Add food`}
            onPress={() => navigation.navigate('AddItemMenu', { kind: 'food' })}
          />
        </EmptyView>
      </View>
    </TabScreen>
  );
}
