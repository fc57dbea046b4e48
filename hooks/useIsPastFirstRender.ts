import { startTransition, useEffect, useState } from 'react';

/** False in the first render, then true in a background render that input can interrupt. */
export function useIsPastFirstRender(): boolean {
  const [isPastFirstRender, setIsPastFirstRender] = useState(false);
  useEffect(() => startTransition(() => setIsPastFirstRender(true)), []);
  return isPastFirstRender;
}
