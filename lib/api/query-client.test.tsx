import { useMutation, useQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { fakeServer } from '@/test/fake-server';
import { renderWithProviders } from '@/test/render-with-providers';

import { ApiError } from './api-error';
import {
  getOrganisationOptions,
  getOrganisationQueryKey,
} from './generated/@tanstack/react-query.gen';

function RenameButton({ mutationFn }) {
  const { data } = useQuery(getOrganisationOptions());
  const { mutate } = useMutation({
    mutationFn,
    meta: { invalidates: [getOrganisationQueryKey()] },
  });
  return <Button label={data?.name ?? ''} onPress={mutate} />;
}

async function setOrganisationName(name) {
  fakeServer.setResponse('GET /organisation', { name });
}

beforeEach(() => setOrganisationName('Old name'));

test('refetches the queries in meta.invalidates after a mutation succeeds', async () => {
  await renderWithProviders(<RenameButton mutationFn={() => setOrganisationName('New name')} />);

  await userEvent.press(await screen.findByText('Old name'));

  expect(await screen.findByText('New name')).toBeOnTheScreen();
});

test('shows a toast when a mutation fails', async () => {
  const error = new ApiError('not_found', 'detail', 404);
  await renderWithProviders(<RenameButton mutationFn={() => Promise.reject(error)} />);

  await userEvent.press(await screen.findByText('Old name'));

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
});
