import { TextField } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SET_NAME_LENGTH, normalizeSetName, type SetNameError } from '@/domain/sets/setName';
import { countCharacters } from '@/domain/text';

type SetNameFieldProps = {
  name: string;
  error: SetNameError | null;
  onChange: (name: string) => void;
};

export function SetNameField({ name, error, onChange }: SetNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const limit = MAX_SET_NAME_LENGTH;

  return (
    <View className="px-5 pt-2 pb-1">
      <TextField
        label={t('sets.editor.name')}
        placeholder={t('sets.editor.namePlaceholder')}
        value={name}
        onChangeText={onChange}
        enterKeyHint="done"
        counter={t('common.counter', { count: countCharacters(normalizeSetName(name)), limit })}
        // An empty field is where every new set starts, so it only disables Save.
        error={
          error && error !== 'empty' ? t(`sets.editor.nameError.${error}`, { limit }) : undefined
        }
      />
    </View>
  );
}
