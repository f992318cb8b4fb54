import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import LegalSectionCard from './LegalSectionCard';
import SupportMailCard from './SupportMailCard';

/** Shows a `LegalDocument` of `core/legal`, with the support address after or before its sections. */
export default function LegalScreen({
	legalDocument: { title, summary, sections },
	isContactFirst = false,
}) {
	return (
		<Screen title={title}>
			<Text tone="muted" className="pb-1.5">
				{summary}
			</Text>
			{isContactFirst && <SupportMailCard />}
			{sections.map((section) => (
				<LegalSectionCard key={section.heading} section={section} />
			))}
			{!isContactFirst && <SupportMailCard />}
		</Screen>
	);
}
