import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/constants/theme';
import {
  MAX_HEIGHT_CM,
  MAX_NAME_LENGTH,
  MIN_HEIGHT_CM,
  parseHeightCm,
  type PartyMember,
} from '@/domain/party';
import { useAppDispatch } from '@/hooks/use-store';
import { memberRemoved, memberSaved } from '@/store/party-slice';

interface MemberSheetProps {
  isOpen: boolean;
  /** Omitted to add a member. It initialises the form, so pass its id as `key`. */
  member?: PartyMember;
  onSaved?: () => void;
  onClose: () => void;
}

/** Closing keeps what was typed for the next time that the sheet opens. */
export function MemberSheet({ isOpen, member, onSaved, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(member?.name ?? '');
  const [height, setHeight] = useState(member ? String(member.heightCm) : '');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const heightInput = useRef<TextInput>(null);

  const trimmedName = name.trim();
  const heightCm = parseHeightCm(height);

  function saveMember(): void {
    const isValid = trimmedName !== '' && heightCm !== null;
    setAreErrorsShown(!isValid);
    if (!isValid) return;
    dispatch(memberSaved({ id: member?.id ?? nanoid(), name: trimmedName, heightCm }));
    if (!member) {
      setName('');
      setHeight('');
    }
    onSaved?.();
    onClose();
  }

  function removeMember(removed: PartyMember): void {
    dispatch(memberRemoved(removed.id));
    onClose();
    showToast({
      message: t('party.removed', { name: removed.name }),
      action: { label: t('common.undo'), onPress: () => dispatch(memberSaved(removed)) },
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={member ? t('party.editTitle') : t('party.add')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {member && (
            <Button
              label={t('party.remove')}
              variant="dangerOutline"
              onPress={() => removeMember(member)}
            />
          )}
          <Button label={t('common.save')} onPress={saveMember} style={styles.saveButton} />
        </View>
      }
    >
      <TextField
        label={t('party.name')}
        error={areErrorsShown && trimmedName === '' ? t('party.nameRequired') : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => heightInput.current?.focus()}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <TextField
        ref={heightInput}
        label={t('party.height')}
        hint={t('party.heightHint')}
        error={
          areErrorsShown && heightCm === null
            ? t('party.heightInvalid', { min: MIN_HEIGHT_CM, max: MAX_HEIGHT_CM })
            : undefined
        }
        value={height}
        onChangeText={setHeight}
        onSubmitEditing={saveMember}
        inputMode="decimal"
        enterKeyHint="done"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
