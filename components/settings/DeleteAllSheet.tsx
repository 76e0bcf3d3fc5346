import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function DeleteAllSheet({
  onClose,
}: {
  onClose(isConfirmed: true | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [answer, setAnswer] = useState<true>();
  const isWordTyped = text.trim() === t('settings.deleteAllWord');
  return (
    <Sheet
      title={t('settings.deleteAll')}
      subtitle={t('settings.deleteAllDetail')}
      answer={answer}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deleteAllConfirm')}
          isDisabled={!isWordTyped}
          onPress={() => setAnswer(true)}
        />
      }
    >
      <TextField
        label={t('settings.deleteAllField')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
