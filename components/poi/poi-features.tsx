import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, type PillProps } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Poi } from '@/store/api/generated';

export function PoiFeatures({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  const features: PillProps[] = [];
  if (poi.type === 'attraction' && poi.durationMinutes !== null) {
    features.push({
      icon: 'hourglass',
      label: t('poi.rideDuration', { duration: formatDuration(poi.durationMinutes) }),
    });
  }
  if (poi.isStepFree) features.push({ icon: 'accessible', label: t('poi.stepFree') });
  if (poi.isIndoor) features.push({ icon: 'indoor', label: t('poi.indoor') });
  if (poi.isGoodWithChildren) features.push({ icon: 'family', label: t('poi.goodWithChildren') });
  for (const option of poi.dietaryOptions) {
    features.push({ icon: 'sprout', tone: 'success', label: t(`poi.dietaryFeature.${option}`) });
  }
  if (features.length === 0) return null;

  return (
    <View style={styles.features}>
      {features.map((feature) => (
        <Pill key={feature.label} {...feature} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
