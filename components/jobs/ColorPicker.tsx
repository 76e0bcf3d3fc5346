import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JOB_COLORS } from '../../lib/domain/job';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { Card } from '../ui/Card';
import { CheckIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';

const COLOR_NAMES = Object.keys(JOB_COLORS) as (keyof typeof JOB_COLORS)[];

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange(colorHex: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card role="radiogroup" aria-label={t('job.colour')} style={styles.grid}>
      {COLOR_NAMES.map((name) => {
        const isSelected = JOB_COLORS[name] === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`job.colours.${name}`)}
            onPress={() => onChange(JOB_COLORS[name])}
            style={styles.cell}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: JOB_COLORS[name] }]}>
                {isSelected && <CheckIcon size={18} strokeWidth={2.5} color={colors.onSwatch} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm, gap: 0, rowGap: space.xs },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: {
    width: size.touch,
    height: size.touch,
    padding: 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
}));
