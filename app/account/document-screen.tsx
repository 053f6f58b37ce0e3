import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';

const SECTION_KEYS = {
  terms: ['terms.service', 'terms.tickets', 'terms.hotels', 'terms.tables', 'terms.payments'],
  privacy: ['privacy.account', 'privacy.device', 'privacy.providers', 'privacy.rights'],
  credits: ['credits.icons', 'credits.cities', 'credits.typeface', 'credits.map'],
} as const;

export function DocumentScreen({ route }: StackScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;

  return (
    <Screen title={t(`account.${documentId}.title`)} contentStyle={styles.content}>
      {SECTION_KEYS[documentId].map((sectionKey) => (
        <View key={sectionKey} style={styles.section}>
          <AppText variant="heading" role="heading">
            {t(`account.${sectionKey}.heading`)}
          </AppText>
          <AppText selectable color="textSecondary">
            {t(`account.${sectionKey}.body`)}
          </AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  section: { gap: spacing.xs },
});
