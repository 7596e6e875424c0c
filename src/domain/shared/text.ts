/** "1 day", "2 days". Pass `plural` for a noun that does not just add an s. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function equalsIgnoringCase(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** At most `maxLength` long, ending in an ellipsis if cut. Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
