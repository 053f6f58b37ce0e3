// PLACEHOLDER: the area's owner replaces this file.
export function SignInScreen(): null {
  return null;
}
