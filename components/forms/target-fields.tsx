import type { ReactElement, ReactNode } from 'react';

import { useGardenState } from '@/hooks/garden-state';
import type { Form } from '@/hooks/use-form';
import type { Targets } from '@/lib/forms/targets';

import { FertilizerPicker } from './fertilizer-picker';
import { GroupPicker } from './group-picker';

interface Props {
  /** The chips of an edited feeding's deleted groups. */
  children?: ReactNode;
  deletedFertilizerName?: string | null;
  form: Form<Targets>;
}

/** The fertilizer and the groups, as a feeding and a plan both have them. */
export function TargetFields({ children, deletedFertilizerName, form }: Props): ReactElement {
  const groups = useGardenState((state) => state.groups);
  const { values, original, problem, change } = form;
  return (
    <>
      <FertilizerPicker
        value={values.fertilizerId}
        deletedName={deletedFertilizerName}
        problem={problem('fertilizerId')}
        onChange={change}
      />
      <GroupPicker
        groups={groups}
        value={values.groupIds}
        original={original.groupIds}
        problem={problem('groupIds')}
        onChange={change}
      >
        {children}
      </GroupPicker>
    </>
  );
}
