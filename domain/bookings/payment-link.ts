export const PAYMENT_RESULT_PATH = 'payment-result';

/**
 * Maps the payment page's return link to the path of its purchase, and returns any other `path`
 * as it is. The link never carries a result: only the server's record does.
 */
export function resolvePaymentResultPath(path: string): string {
  const [pathname = '', query] = path.split('?');
  if (pathname.replace(/\//g, '') !== PAYMENT_RESULT_PATH) return path;

  const params = new URLSearchParams(query);
  const id = encodeURIComponent(params.get('id') ?? '');
  if (id && params.get('kind') === 'tickets') return `orders/${id}`;
  if (id && params.get('kind') === 'hotel') return `hotel-bookings/${id}`;
  return 'bookings';
}
