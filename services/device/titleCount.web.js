/** Puts a count in front of the tab's title, until the returned function is called. */
export function showCountInTitle(count) {
  const { title } = document;
  if (count > 0) document.title = `(${count}) ${title}`;
  return () => void (document.title = title);
}
