const TIMEOUT_MS = 8000;

export class SessionEndedError extends Error {}

export async function fetchPage(url, options = {}) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
  return { response, page: new DOMParser().parseFromString(await response.text(), 'text/html') };
}

/** Returns the element `id` of the page at `url`. */
export async function fetchFragment(url, id, options) {
  const { response, page } = await fetchPage(url, options);
  if (response.redirected || response.status === 403) {
    throw new SessionEndedError(`The session does not allow ${url}.`);
  }
  const fragment = page.getElementById(id);
  if (!fragment) {
    throw new Error(`The response with status ${response.status} has no element #${id}.`);
  }
  return fragment;
}
