import type { SearchableText } from './tokens';

/** `wants` is left out: a member who searches for a bicycle is not looking for someone else who wants one. */
export function getListingText({ title, description }: { title: string; description: string }): SearchableText {
  return { headings: [title], bodies: [description] };
}
