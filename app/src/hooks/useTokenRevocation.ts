import {useQueries} from '@tanstack/react-query';
import {useAtom} from 'jotai';

import {unlessStatus} from '@/api/ApiError';
import {useApi} from '@/api/useApi';
import {tokensToRevokeAtom} from '@/atoms/session';

/** Tells the server of each sign-out. As a query, it is tried again for as long as there is no connection. */
export function useTokenRevocation(): void {
  const api = useApi();
  const [tokens, setTokens] = useAtom(tokensToRevokeAtom);
  useQueries({
    queries: tokens.map(token => ({
      queryKey: ['revoke', token],
      gcTime: 0,
      async queryFn() {
        await api.signOut(token).catch(unlessStatus(401));
        setTokens(waiting => waiting.filter(other => other !== token));
        return null;
      },
    })),
  });
}
