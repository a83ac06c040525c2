/** Joins words that must stay on one line, such as a number and its unit. */
export const NO_BREAK_SPACE = '\u00a0';

const indianNumberFormat = new Intl.NumberFormat('en-IN');

/** Groups digits the Indian way: 1,20,000. Digits are Latin in every language. */
export function formatNumber(value: number): string {
  return indianNumberFormat.format(value);
}

export function formatRupees(amount: number): string {
  return `₹${formatNumber(amount)}`;
}

export function formatSalaryRange(min: number, max: number): string {
  return min === max
    ? formatRupees(min)
    : `${formatRupees(min)}${NO_BREAK_SPACE}– ${formatNumber(max)}`;
}

/** Formats an Indian E.164 number: +91 98765 43210. */
export function formatPhone(phone: string): string {
  return phone.replace(
    /^\+91(\d{5})(\d{5})$/,
    ['+91', '$1', '$2'].join(NO_BREAK_SPACE),
  );
}
