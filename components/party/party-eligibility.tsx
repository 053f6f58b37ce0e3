import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { groupByEligibility } from '@/domain/party';
import type { RideEligibility } from '@/domain/poi/heights';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';
import { selectParty } from '@/store/party-slice';

const GROUP_ROWS: { eligibility: RideEligibility; icon: IconName; tone: Tone }[] = [
  { eligibility: 'alone', icon: 'checkCircle', tone: 'success' },
  { eligibility: 'accompanied', icon: 'users', tone: 'warning' },
  { eligibility: 'too_short', icon: 'closeCircle', tone: 'danger' },
  { eligibility: 'too_tall', icon: 'closeCircle', tone: 'danger' },
];

/** Who in the party can ride `poi`. Other POIs than rides render nothing. */
export function PartyEligibility({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { tones } = useTheme();
  const party = useAppSelector(selectParty);

  if (poi.type !== 'attraction') return null;

  const groups = groupByEligibility(poi, party);
  const riderCount = groups.alone.length + groups.accompanied.length;

  function getTitle(): string {
    if (party.length === 0) return t('party.riders.unknown');
    if (riderCount === party.length) return t('party.riders.all');
    if (riderCount === 0) return t('party.riders.none');
    return t('party.riders.some', { count: riderCount, total: party.length });
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="users"
        accent="violet"
        title={getTitle()}
        subtitle={party.length === 0 ? t('party.filter.emptyHint') : undefined}
        onPress={() => navigation.navigate('Party')}
      />
      {party.length > 0 && (
        <View style={styles.groups}>
          {GROUP_ROWS.filter(({ eligibility }) => groups[eligibility].length > 0).map(
            ({ eligibility, icon, tone }) => (
              <View key={eligibility} style={styles.group}>
                <Icon name={icon} variant="bold" size={20} color={tones[tone].text} />
                <AppText style={styles.names}>
                  <AppText weight="semibold">{t(`party.eligibility.${eligibility}`)}</AppText>{' '}
                  {groups[eligibility].map(({ name }) => name).join(', ')}
                </AppText>
              </View>
            ),
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  groups: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  group: { flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
}));
