import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfChoices } from '../../lib/export/pdf-options';
import { size } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { RowGroup } from '../ui/Card';
import { ChoiceCard } from '../ui/ChoiceCard';
import { CircleCheckIcon, FileTextIcon, TableIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export type ExportFormat = 'pdf' | 'csv';

const FORMATS = [
  { format: 'pdf', icon: FileTextIcon },
  { format: 'csv', icon: TableIcon },
] as const;
const MAX_TEXT_LENGTH = 120;

export function FormatPicker({
  value,
  onChange,
}: {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}): ReactElement {
  const { t } = useTranslation();
  const { primary } = useColors();
  return (
    <Row role="radiogroup" gap="md" style={{ alignItems: 'stretch', flexWrap: 'wrap' }}>
      {FORMATS.map(({ format, icon: FormatIcon }) => (
        <ChoiceCard
          key={format}
          label={t(`exporting.${format}`)}
          isSelected={format === value}
          onPress={() => onChange(format)}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          <Column gap="xxs">
            <SplitRow>
              <Row>
                <FormatIcon size={size.icon} color={primary} />
                <Text variant="label">{t(`exporting.${format}`)}</Text>
              </Row>
              {format === value && <CircleCheckIcon size={size.icon} color={primary} />}
            </SplitRow>
            <Text variant="caption" color="textSecondary">
              {t(`exporting.${format}Detail`)}
            </Text>
          </Column>
        </ChoiceCard>
      ))}
    </Row>
  );
}

export function PdfFields({
  choices,
  onChange,
}: {
  choices: PdfChoices;
  onChange(choices: PdfChoices): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('exporting.titleField')}
        placeholder={t('common.optional')}
        maxLength={MAX_TEXT_LENGTH}
        value={choices.title}
        onChangeText={(title) => onChange({ ...choices, title })}
      />
      <TextField
        label={t('exporting.senderField')}
        placeholder={t('exporting.senderPlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
        value={choices.senderName}
        onChangeText={(senderName) => onChange({ ...choices, senderName })}
      />
      <RowGroup>
        <SwitchRow
          title={t('exporting.showEarnings')}
          isOn={choices.showEarnings}
          onChange={(showEarnings) => onChange({ ...choices, showEarnings })}
        />
        <SwitchRow
          title={t('exporting.showNotes')}
          isOn={choices.showNotes}
          onChange={(showNotes) => onChange({ ...choices, showNotes })}
        />
      </RowGroup>
    </>
  );
}
