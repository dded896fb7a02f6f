const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Rounds up to one decimal, so that a size above a limit never prints as the limit. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil((byteCount / 1024 / 1024) * 10) / 10} MB`;
}

/** `name` is empty until a member finishes onboarding. */
export function getDisplayName({ name, email }: { name: string; email: string }): string {
  return name || email;
}
