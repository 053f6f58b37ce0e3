import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { Poi } from '@/store/api/generated';

export function PoiFeatures({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  if (
    !poi.isStepFree &&
    !poi.isIndoor &&
    !poi.isGoodWithChildren &&
    poi.dietaryOptions.length === 0
  )
    return null;

  return (
    <View style={styles.features}>
      {poi.isStepFree && <Pill icon="accessible" label={t('poi.stepFree')} />}
      {poi.isIndoor && <Pill icon="indoor" label={t('poi.indoor')} />}
      {poi.isGoodWithChildren && <Pill icon="family" label={t('poi.goodWithChildren')} />}
      {poi.dietaryOptions.map((option) => (
        <Pill key={option} icon="leaf" tone="success" label={t(`poi.dietaryOption.${option}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
