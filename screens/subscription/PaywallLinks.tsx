import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function PaywallLink({
  label,
  ...pressableProps
}: TouchableProps & { label: string }) {
  return (
    <Touchable className="justify-center px-3.5" {...pressableProps}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

/** The links to the legal documents, after any in `children`. */
export function PaywallLinks({ children }: PropsWithChildren) {
  const navigation = useAppNavigation();
  return (
    <View className="-my-1.5 flex-row flex-wrap justify-center">
      {children}
      <PaywallLink
        label={t({
          message: 'Terms',
          comment: 'Short link to the terms of use',
        })}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'terms' })
        }
      />
      <PaywallLink
        label={t`Privacy`}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'privacy' })
        }
      />
    </View>
  );
}
