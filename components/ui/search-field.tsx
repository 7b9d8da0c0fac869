import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type SearchFieldProps = Omit<TextFieldProps, 'label'> & {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={18}
      accessibilityLabel={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      role="searchbox"
      label={props.placeholder}
      isLabelHidden
      icon="magnify"
      fill="surface"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
