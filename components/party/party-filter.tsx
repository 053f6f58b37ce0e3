import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { MAX_PARTY_SIZE } from '@/domain/party';
import { useAppSelector } from '@/hooks/use-store';
import { selectParty } from '@/store/party-slice';

import { useMemberEditor } from './use-member-editor';

interface PartyFilterProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** Edits the party in place, so that the filter sheet around it keeps its draft. */
export function PartyFilter({ isEnabled, onChange }: PartyFilterProps): ReactElement {
  const { t } = useTranslation();
  const party = useAppSelector(selectParty);
  const { openEditor, editorSheet } = useMemberEditor(() => onChange(true));

  function handleToggle(shouldEnable: boolean): void {
    if (shouldEnable && party.length === 0) openEditor();
    else onChange(shouldEnable);
  }

  return (
    <Card isPadded={false}>
      <SwitchRow
        icon="users"
        accent="violet"
        title={t('party.filter.title')}
        subtitle={party.length === 0 ? t('party.filter.emptyHint') : t('party.filter.hint')}
        value={isEnabled}
        onValueChange={handleToggle}
      />
      {isEnabled && (
        <View style={styles.members}>
          <ChipGroup>
            {party.map((member) => (
              <Chip
                key={member.id}
                role="button"
                label={`${member.name} · ${t('poi.centimetres', { height: member.heightCm })}`}
                onPress={() => openEditor(member)}
              />
            ))}
            {party.length < MAX_PARTY_SIZE && (
              <Chip role="button" icon="plus" label={t('party.add')} onPress={() => openEditor()} />
            )}
          </ChipGroup>
        </View>
      )}
      {editorSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  members: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
