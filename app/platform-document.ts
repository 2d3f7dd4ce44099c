/** A phone has no document to configure. */
export function configureDocument(_language: string): (() => void) | undefined {
  return undefined;
}
