import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM, parseHeightCm } from '@/domain/party';

/** A shorter text may be the start of a valid height, so its error waits for the blur. */
const COMPLETE_TEXT_LENGTH = 3;

interface HeightFilterProps {
  heightCm: number | null;
  onChange: (heightCm: number | null) => void;
}

export function HeightFilter({ heightCm, onChange }: HeightFilterProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // `heightCm` also changes from outside, as when the filters are cleared.
  const text = parseHeightCm(typedText) === heightCm ? typedText : String(heightCm ?? '');
  const isComplete = text.length >= COMPLETE_TEXT_LENGTH || (text !== '' && !isFocused);

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseHeightCm(nextText));
  }

  return (
    <TextField
      label={t('explore.filters.riderHeight')}
      placeholder={t('explore.filters.anyHeight')}
      hint={t('explore.filters.heightHint')}
      error={
        isComplete && heightCm === null
          ? t('party.heightInvalid', { min: MIN_HEIGHT_CM, max: MAX_HEIGHT_CM })
          : undefined
      }
      value={text}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      inputMode="decimal"
      enterKeyHint="done"
    />
  );
}
