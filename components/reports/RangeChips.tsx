import { dequal } from 'dequal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_PRESETS, type RangeSelection } from '../../lib/domain/report-range';
import { Chip, ChipScroller } from '../ui/Chip';

interface RangeChipsProps {
  selection: RangeSelection;
  hasPayPeriod: boolean;
  onSelect(selection: RangeSelection): void;
  onChooseCustom(): void;
}

const PRESET_NAMES = ['today', 'thisWeek', 'thisMonth', 'lastMonth', 'last30Days'] as const;

export function RangeChips({
  selection,
  hasPayPeriod,
  onSelect,
  onChooseCustom,
}: RangeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {hasPayPeriod && (
        <Chip
          label={t('reports.presets.payPeriod')}
          isSelected={selection.kind === 'payPeriod'}
          onPress={() => onSelect(REPORT_PRESETS.payPeriod)}
        />
      )}
      {PRESET_NAMES.map((name) => (
        <Chip
          key={name}
          label={t(`reports.presets.${name}`)}
          isSelected={dequal(selection, REPORT_PRESETS[name])}
          onPress={() => onSelect(REPORT_PRESETS[name])}
        />
      ))}
      <Chip
        label={t('reports.custom')}
        isSelected={selection.kind === 'custom'}
        onPress={onChooseCustom}
      />
    </ChipScroller>
  );
}
