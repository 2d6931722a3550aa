import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { ApiClientContext } from '../api/ApiClientContext';
import { useAddressSearch } from './addresses';
import { createQueryClient } from './queryClient';

const VALMONT = { kind: 'town', label: 'Valmont, France' };

/** Renders a search for "val" that has been answered. Later requests stay pending. */
async function renderAnsweredSearch() {
  const get = jest.fn(() => new Promise(() => {})).mockResolvedValueOnce({ items: [VALMONT] });
  const apiClient = { get };
  const queryClient = createQueryClient();

  function Providers({ children }) {
    return (
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    );
  }

  const hook = await renderHook((text) => useAddressSearch(text, null, { gcTime: Infinity }), {
    initialProps: 'val',
    wrapper: Providers,
  });
  await waitFor(() => expect(hook.result.current.data).toEqual([VALMONT]));
  return { ...hook, get };
}

describe('useAddressSearch', () => {
  it('keeps the previous results while the next ones load', async () => {
    const { result, rerender } = await renderAnsweredSearch();

    await rerender('valm');

    expect(result.current).toMatchObject({ data: [VALMONT], isPlaceholderData: true });
  });

  it('cancels a request whose text is no longer current', async () => {
    const { get, rerender } = await renderAnsweredSearch();

    await rerender('valm');
    await rerender('valmo');

    const requests = get.mock.calls.map(([, { params, signal }]) => [params.q, signal.aborted]);
    expect(requests.slice(1)).toEqual([
      ['valm', true],
      ['valmo', false],
    ]);
  });
});
