import type { ReactNode } from 'react';

import leafUrl from '../assets/leaf.svg';

export function Logo(): ReactNode {
  return (
    <p className="logo">
      <img src={leafUrl} alt="" width={30} height={30} />
      Sorrel
      <span className="label">Console</span>
    </p>
  );
}
