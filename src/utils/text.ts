/** Adds thousands separators. A phone's Intl output varies with its OS version. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns the first letter of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Groups the digits of a Nigerian E.164 number. Other numbers stay ungrouped. */
export function formatPhone(phone: string): string {
  return phone.replace(/[\s-]/g, '').replace(/^\+2340?(\d{3})(\d{3})(\d{4})$/, '+234 $1 $2 $3');
}

/** Returns a link as people read and type it. */
export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
