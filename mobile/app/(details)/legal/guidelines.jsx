import { COMMUNITY_GUIDELINES } from '@fernshade/core/legal';
import LegalScreen from '@/components/legal/LegalScreen';

export default function GuidelinesRoute() {
	return <LegalScreen legalDocument={COMMUNITY_GUIDELINES} />;
}
