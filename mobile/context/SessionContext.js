import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext(null);

/** Selects from the session store; see `createSessionStore`. */
export function useSession(selector) {
	return useStore(useContext(SessionContext), selector);
}

/** Returns the signed-in account (see `openAccount`), or null outside the signed-in routes. */
export function useAccount() {
	return useSession((session) => session.account);
}
