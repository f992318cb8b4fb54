import { PRIVACY_POLICY } from '@fernshade/core/legal';
import LegalScreen from '@/components/legal/LegalScreen';

export default function PrivacyRoute() {
	return <LegalScreen legalDocument={PRIVACY_POLICY} />;
}
