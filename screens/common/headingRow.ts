/** The row that starts a section of a list. */
export type HeadingRow = {
  type: 'heading';
  key: string;
  title: string;
  /** Shown below the title. */
  text?: string;
};

/** `title` is the row's key, so it must be unique in its list. */
export function createHeading(title: string, text?: string): HeadingRow {
  return { type: 'heading', key: title, title, text };
}
