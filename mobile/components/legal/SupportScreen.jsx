import { SUPPORT_INFORMATION } from '@fernshade/core/legal';
import LegalScreen from './LegalScreen';

export default function SupportScreen() {
	return <LegalScreen legalDocument={SUPPORT_INFORMATION} isContactFirst />;
}
