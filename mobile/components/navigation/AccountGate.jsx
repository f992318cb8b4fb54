import { Fragment } from 'react';
import { useAccount } from '@/context/SessionContext';

/** Unmounts its children in the render in which the session ends, so they always have an account. */
export default function AccountGate({ children }) {
	const account = useAccount();
	return account && <Fragment key={account.userId}>{children}</Fragment>;
}
