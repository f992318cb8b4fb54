import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

const PERMISSION_QUERY_KEY = ['locationPermission'];

/**
 * Combines the member's location setting, which syncs, with the permission of this device.
 *
 * @returns {{ isEnabled: boolean, wasDenied: boolean, setEnabled: (isEnabled: boolean) => Promise<void> }}
 *   Only `setEnabled(true)` asks for permission; `wasDenied` tells that it was refused.
 */
export function useLocationAccess() {
	const { location } = useServices();
	const { locationEnabled } = useProfile();
	const updateProfile = useUpdateProfile();
	const queryClient = useQueryClient();
	const [hasAsked, setHasAsked] = useState(false);
	const { data: hasPermission = true } = useQuery({
		queryKey: PERMISSION_QUERY_KEY,
		queryFn: () => location.hasPermission(),
		enabled: locationEnabled || hasAsked,
		networkMode: 'always',
	});

	async function setEnabled(shouldEnable) {
		if (!shouldEnable) {
			await updateProfile({ locationEnabled: false, locationLat: null, locationLon: null });
			return;
		}
		const isGranted = await location.requestPermission();
		queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
		setHasAsked(true);
		if (isGranted) await updateProfile({ locationEnabled: true });
	}

	return {
		isEnabled: locationEnabled && hasPermission,
		wasDenied: hasAsked && !hasPermission,
		setEnabled,
	};
}
