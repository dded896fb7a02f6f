import { useState } from 'react';

/** Returns the last non-nullish `value`, so that a screen animates out intact after a removal. */
export function useRetainedValue<Value>(value: Value): Value {
  const [retainedValue, setRetainedValue] = useState(value);
  const currentValue = value ?? retainedValue;
  if (currentValue !== retainedValue) setRetainedValue(currentValue);
  return currentValue;
}
