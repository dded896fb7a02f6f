import { useState } from 'react';

/** The text of the food search. It clears when `addedCount` changes, ready for the next food. */
export function useSearchText(addedCount: number): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState('');
  const [previousCount, setPreviousCount] = useState(addedCount);
  if (addedCount !== previousCount) {
    setPreviousCount(addedCount);
    setText('');
  }
  return [text, setText];
}
