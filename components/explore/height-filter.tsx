import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Counter } from '@/components/ui/counter';
import { SwitchRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';

const HEIGHT_RANGE_CM = { min: 70, max: 210, step: 5 };
const INITIAL_HEIGHT_CM = 110;

interface HeightFilterProps {
  heightCm: number | null;
  onChange: (heightCm: number | null) => void;
}

export function HeightFilter({ heightCm, onChange }: HeightFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card isPadded={false}>
      <SwitchRow
        icon="ruler"
        title={t('explore.filters.height')}
        subtitle={t('explore.filters.heightHint')}
        value={heightCm !== null}
        onValueChange={(isEnabled) => onChange(isEnabled ? INITIAL_HEIGHT_CM : null)}
      />
      {heightCm !== null && (
        <View style={styles.counter}>
          <Counter
            {...HEIGHT_RANGE_CM}
            label={t('explore.filters.riderHeight')}
            caption={t('explore.filters.heightRounding')}
            value={heightCm}
            valueText={t('poi.centimetres', { height: heightCm })}
            onChange={onChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
