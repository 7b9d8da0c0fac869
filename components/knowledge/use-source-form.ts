import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import {
  createKnowledgeSource,
  updateKnowledgeSource,
  type KnowledgeSourceResponse,
} from '@/lib/api/generated';
import { listKnowledgeSourcesQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/lib/i18n';
import { requiredTextSchema } from '@/lib/validation/fields';

const WEBSITE_ADDRESS_PATTERN = /^(https?:\/\/)?[^\s/:]+\.[^\s/:]+\S*$/i;

const valuesSchema = z.object({ title: z.string(), content: z.string(), url: z.string() });
const SCHEMAS_BY_KIND = {
  note: valuesSchema.extend({ title: requiredTextSchema, content: requiredTextSchema }),
  website: valuesSchema.extend({
    url: z.string().trim().regex(WEBSITE_ADDRESS_PATTERN, i18n.t('knowledge.editor.invalidUrl')),
  }),
};

export type SourceFormOptions = {
  kind: keyof typeof SCHEMAS_BY_KIND;
  source?: KnowledgeSourceResponse;
};

export function useSourceForm({ kind, source }: SourceFormOptions) {
  const form = useForm({
    resolver: zodResolver(SCHEMAS_BY_KIND[kind]),
    defaultValues: {
      title: source?.title ?? '',
      content: source?.content ?? '',
      url: source?.url ?? '',
    },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function saveSource({ title, content, url }: z.infer<typeof valuesSchema>) {
    const note = { title, content };
    const website = { title: url.replace(/^https?:\/\//i, '').split('/')[0], url };
    if (source) {
      const body = kind === 'note' ? note : website;
      return updateKnowledgeSource({ path: { source_id: source.id }, body });
    }
    return createKnowledgeSource({
      body: kind === 'note' ? { kind, ...note } : { kind, ...website },
    });
  }

  const save = useMutation({
    mutationFn: saveSource,
    meta: { invalidates: [listKnowledgeSourcesQueryKey()] },
    onSuccess: () => leaveScreen(),
  });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return { control: form.control, submitForm, isSaving: save.isPending };
}
