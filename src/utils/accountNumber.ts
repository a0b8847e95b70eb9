/** Groups a 10-digit account number as it is read aloud: 981 204 7736. */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}
