const THOUSAND = 1000;
const LAKH = 100_000;

/** Formats a salary for a pin: ₹18k, ₹18.5k, ₹1.2L. It rounds down, so it never overstates the pay. */
export function formatShortSalary(amount: number): string {
  if (amount < THOUSAND) {
    return `₹${amount}`;
  }
  const [unit, suffix] = amount < LAKH ? [THOUSAND, 'k'] : [LAKH, 'L'];
  return `₹${Math.floor((amount * 10) / unit) / 10}${suffix}`;
}
