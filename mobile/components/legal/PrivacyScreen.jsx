import { PRIVACY_POLICY } from '@fernshade/core/legal';
import LegalScreen from './LegalScreen';

export default function PrivacyScreen() {
	return <LegalScreen legalDocument={PRIVACY_POLICY} />;
}
