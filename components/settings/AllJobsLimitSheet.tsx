import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { parseLimitText, toOptionalHoursText } from '../../lib/forms/job-form';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface LimitAnswer {
  limitMin: number | null;
}

export function AllJobsLimitSheet({
  limitMin,
  onClose,
}: LimitAnswer & { onClose(answer: LimitAnswer | null): void }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [text, setText] = useState(toOptionalHoursText(limitMin, locale));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [answer, setAnswer] = useState<LimitAnswer>();
  const parsed = parseLimitText(text);

  function submit(): void {
    setHasSubmitted(true);
    if (!parsed.problem) setAnswer({ limitMin: parsed.limitMin });
  }

  return (
    <Sheet
      title={t('settings.allJobsLimit')}
      subtitle={t('settings.allJobsLimitDetail')}
      answer={answer}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField
        label={t('settings.allJobsLimitField')}
        placeholder={t('settings.allJobsLimitPlaceholder')}
        inputMode="decimal"
        suffix={t('common.hourUnit')}
        value={text}
        error={hasSubmitted && parsed.problem ? t(`job.problems.${parsed.problem}`) : null}
        onChangeText={setText}
      />
    </Sheet>
  );
}
