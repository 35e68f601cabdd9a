import { endpoints } from '@benchpot/domain/contract';
import { isWrite } from '@benchpot/domain/contract/endpoint';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import 'intl-pluralrules';
import { createCache } from '../src/api/cache';
import { useWrite } from '../src/api/writes';
import { useConnection } from '../src/stores/connection';

jest.useFakeTimers();

test.each(endpoints.filter(({ endpoint }) => isWrite(endpoint)))(
  '$name is refused offline and never sent later',
  async ({ endpoint }) => {
    const sendRequest = jest.spyOn(XMLHttpRequest.prototype, 'send');
    const { client } = createCache('user');
    const wrapper = props => <QueryClientProvider client={client} {...props} />;
    const { result } = renderHook(() => useWrite(endpoint), { wrapper });

    useConnection.setState({ hasNetwork: false });
    await act(() => expect(result.current.run({})).rejects.toThrow('No connection'));
    useConnection.setState({ hasNetwork: true });
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(sendRequest).not.toHaveBeenCalled();
  },
);
