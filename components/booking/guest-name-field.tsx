import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { MAX_NAME_LENGTH } from '@/domain/profile';
import { useAppSelector } from '@/hooks/use-store';
import { selectUser } from '@/store/session-slice';

interface GuestName {
  text: string;
  hasError: boolean;
  setText(text: string): void;
  /** Returns the trimmed name, or shows the field's error and returns null. */
  validate(): string | null;
}

/** The name on a booking. It follows the profile until the visitor types. */
export function useGuestName(): GuestName {
  const profileName = useAppSelector((state) => selectUser(state)?.displayName ?? '');
  const [typedText, setText] = useState<string | null>(null);
  const [isValidated, setIsValidated] = useState(false);
  const text = typedText ?? profileName;

  function validate(): string | null {
    setIsValidated(true);
    return text.trim() || null;
  }

  return { text, hasError: isValidated && text.trim() === '', setText, validate };
}

export function GuestNameField({ guestName }: { guestName: GuestName }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('bookings.guestName')}
      error={guestName.hasError ? t('account.profile.nameRequired') : undefined}
      value={guestName.text}
      onChangeText={guestName.setText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}
