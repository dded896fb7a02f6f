import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { NewGroup } from '@core/admin/community';
import { GROUP_ILLUSTRATIONS } from '@core/community/schemas';

import { capitalizeWord } from '../lib/format';
import { GroupIllustration } from './GroupIllustration';

export function IllustrationField(): ReactNode {
  const { register } = useFormContext<NewGroup>();
  return (
    <fieldset className="illustration-field">
      <legend className="label">Picture</legend>
      {GROUP_ILLUSTRATIONS.map((name) => (
        <label key={name}>
          <GroupIllustration name={name} />
          <input
            type="radio"
            value={name}
            aria-label={capitalizeWord(name)}
            {...register('illustration')}
          />
        </label>
      ))}
    </fieldset>
  );
}
