import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import QuickLogScreen from '@/components/quickLog/QuickLogScreen';
import { quickLogStore } from '@/stores/quickLogStore';

export default function QuickLogRoute() {
	const [{ startedAttack }] = useState(quickLogStore.getState);
	useEffect(() => () => quickLogStore.setState({ startedAttack: null }), []);
	return startedAttack ? <QuickLogScreen startedAttack={startedAttack} /> : <Redirect href="/" />;
}
