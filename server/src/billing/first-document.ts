import type { Page } from '@berlina/domain/core/endpoint';
import { isProblem } from '@berlina/domain/core/problem';

/** Adds the full document of the page's first item, unless it was deleted after the page was read. */
export async function addFirstDocument<Summary extends { id: string }, Document>(
  page: Page<Summary>,
  findDocument: (id: string) => Promise<Document>,
): Promise<Page<Summary> & { firstDocument?: Document }> {
  const [firstItem] = page.items;
  if (!firstItem) return page;
  try {
    return { ...page, firstDocument: await findDocument(firstItem.id) };
  } catch (error) {
    if (isProblem(error, 'not_found')) return page;
    throw error;
  }
}
