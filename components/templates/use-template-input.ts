import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import type { TemplateResponse } from '@/lib/api/generated';
import {
  createTemplateInputSchema,
  getTemplateValues,
  type TemplateInput,
} from '@/lib/templates/template-input';

type TemplateInputOptions = {
  initialVariables?: TemplateInput['variables'];
  /** Set if the caller supplies the header's file, as for a quote. */
  hasOwnFile?: boolean;
};

export function useTemplateInput(
  template: TemplateResponse | undefined,
  { initialVariables = [], hasOwnFile }: TemplateInputOptions = {},
) {
  const fileKind = hasOwnFile ? undefined : template?.headerMediaKind;
  const form = useForm<TemplateInput>({
    resolver: zodResolver(createTemplateInputSchema(template, Boolean(fileKind))),
    defaultValues: { variables: initialVariables, file: null, scheduledAt: null },
  });
  const [variables, scheduledAt] = useWatch({
    control: form.control,
    name: ['variables', 'scheduledAt'],
  });

  return {
    form,
    fileKind,
    values: getTemplateValues(variables),
    isScheduled: scheduledAt !== null,
  };
}
