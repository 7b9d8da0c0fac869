import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import {
  createCompanyDetails,
  updateCompanyDetails,
  type CompanyDetailsRequest,
  type CompanyDetailsResponse,
} from '@/lib/api/generated';
import {
  deleteCompanyDetailsMutation,
  listCompanyDetailsQueryKey,
  listNumbersQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { requiredTextSchema } from '@/lib/validation/fields';

const companySchema = z.object({
  legalName: requiredTextSchema,
  address: requiredTextSchema,
  vatNumber: z.string(),
  bankAccount: z.string(),
  logoId: z.string().nullable(),
});
const EMPTY_VALUES = { legalName: '', address: '', vatNumber: '', bankAccount: '', logoId: null };

export function useCompanyForm(company: CompanyDetailsResponse | undefined) {
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: company ?? EMPTY_VALUES,
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const options = {
    meta: { invalidates: [listCompanyDetailsQueryKey(), listNumbersQueryKey()] },
    onSuccess: () => leaveScreen(),
  };

  function saveCompany(body: CompanyDetailsRequest) {
    return company
      ? updateCompanyDetails({ path: { company_details_id: company.id }, body })
      : createCompanyDetails({ body });
  }

  const save = useMutation({ mutationFn: saveCompany, ...options });
  const deletion = useMutation({ ...deleteCompanyDetailsMutation(), ...options });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  return { control: form.control, submitForm, isSaving: save.isPending, deletion };
}
