/** Returns the index at which a dragged row lands. It passes a row after half that row's height. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  translationY: number,
): number {
  const rowsAhead =
    translationY > 0 ? rowHeights.slice(fromIndex + 1) : rowHeights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(translationY);
  let dropIndex = fromIndex;
  for (const height of rowsAhead) {
    if (remainingDistance <= height / 2) break;
    remainingDistance -= height;
    dropIndex += Math.sign(translationY);
  }
  return dropIndex;
}
