import { pressControl } from './explore';
import { advanceTime, renderApp } from './render-app';

/** Completes the open editor with the rides and shows called `names`. */
export async function submitPlan(...names: string[]) {
  await pressControl('button', 'Choose rides and shows');
  for (const name of names) await pressControl('checkbox', new RegExp(`^${name}`));
  await pressControl('button', /^Plan \d+ stops?$/);
  await advanceTime(100);
}

export async function createPlan(...names: string[]) {
  await renderApp('my-day/edit');
  await submitPlan(...names);
}
