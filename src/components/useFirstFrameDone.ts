import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame, so that what the user is waiting for can be drawn before the rest. */
export function useFirstFrameDone(): boolean {
  const [done, setDone] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDone(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return done;
}
