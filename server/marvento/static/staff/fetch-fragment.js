const TIMEOUT_MS = 8000;

/** Returns the element `id` of the page at `url`. Reloads if the session no longer allows it. */
export async function fetchFragment(url, id, options = {}) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.redirected || response.status === 403) {
    location.reload();
  }
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const fragment = page.getElementById(id);
  if (!fragment) {
    throw new Error(`The response with status ${response.status} has no element #${id}.`);
  }
  return fragment;
}
