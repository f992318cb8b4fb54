import { useProfile } from '@/hooks/useProfile';

/**
 * Returns `getShownRecordType(type)`, which turns `cycleEntry` into `other` while cycle tracking is
 * off, so that a list of records stays complete without naming periods.
 */
export function useGetShownRecordType() {
	const { cycleTracking } = useProfile();
	return (type) => (type === 'cycleEntry' && !cycleTracking ? 'other' : type);
}
