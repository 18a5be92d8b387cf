import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';

const TYPING_PAUSE_MS = 200;

interface SearchFieldProps {
  label: string;
  /** Must keep its identity between renders. */
  onSearch: (text: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-canvas pl-3">
      <Icon name="search" size={18} />
      <Input
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1"
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="ink-soft"
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}
