import { COMMUNITY_GUIDELINES } from '@fernshade/core/legal';
import LegalScreen from './LegalScreen';

export default function GuidelinesScreen() {
	return <LegalScreen legalDocument={COMMUNITY_GUIDELINES} />;
}
