import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      {...props}
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
