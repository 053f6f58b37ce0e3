import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  // An open sheet is rendered last, and repeats some of the controls behind it.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(100);
}

export async function applyFilters(...chipNames: string[]) {
  await pressControl('button', /^Filters/);
  for (const name of chipNames) await pressControl('checkbox', name);
  await pressControl('button', /^Show \d+ result/);
}

export function listRowIds() {
  return screen
    .queryAllByTestId(/^poi-row-/)
    .map((row) => row.props.testID.replace('poi-row-', ''));
}
