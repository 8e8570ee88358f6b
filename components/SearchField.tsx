import { t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { getFieldBoxClassName } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={clsx(getFieldBoxClassName(false, isFocused), 'pl-3.5')}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="ml-1 min-h-[46px] min-w-11 flex-1"
        weight="medium"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t`Clear search`}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
