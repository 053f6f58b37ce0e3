/** react-native-web ignores `thumbColor` while a switch is on, and draws the thumb in teal. */
export function overrideSwitchThumbColor(): void {
  const style = document.createElement('style');
  style.textContent = 'div:has(+ input[role="switch"]) { background-color: white !important; }';
  document.head.append(style);
}
