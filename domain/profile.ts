export const MAX_NAME_LENGTH = 80;

const MIN_PHONE_DIGITS = 6;
const MAX_PHONE_DIGITS = 15;

export type ProfileForm = { displayName: string; phone: string };

export type ProfileErrors = {
  displayName?: 'nameRequired' | 'nameTooLong';
  phone?: 'phoneInvalid';
};

function isValidPhone(phone: string): boolean {
  const compactPhone = phone.replace(/[\s().-]/g, '');
  return new RegExp(`^\\+?\\d{${MIN_PHONE_DIGITS},${MAX_PHONE_DIGITS}}$`).test(compactPhone);
}

export function validateProfile({ displayName, phone }: ProfileForm): ProfileErrors {
  const errors: ProfileErrors = {};
  if (displayName.trim() === '') errors.displayName = 'nameRequired';
  if (displayName.trim().length > MAX_NAME_LENGTH) errors.displayName = 'nameTooLong';
  if (phone.trim() !== '' && !isValidPhone(phone)) errors.phone = 'phoneInvalid';
  return errors;
}
