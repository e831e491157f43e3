/** For an amount that the app derives. Show the store's own `displayPrice` wherever there is one. */
export function formatPrice(amount: number, currencyCode: string, locale: string): string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return format.format(amount);
}
